/** Lists the contacts that a park has, as links to the browser, dialer and mail app. */
import type { ParkDetails } from '../../types/park';
import { extractHostName } from '../hostName';

export type ContactKind = 'website' | 'phone' | 'email' | 'wikipedia';

interface ContactLink {
  kind: ContactKind;
  text: string;
  url: string;
}

/** Groups a North American number. Other countries' grouping rules vary, so they stay as stored. */
function formatPhoneNumber(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '+1 $1 $2 $3');
}

export function listContactLinks({
  website,
  phone,
  email,
  wikipediaUrl,
}: Pick<
  ParkDetails,
  'website' | 'phone' | 'email' | 'wikipediaUrl'
>): ContactLink[] {
  const links: ContactLink[] = [];
  if (website) {
    links.push({
      kind: 'website',
      text: extractHostName(website),
      url: website,
    });
  }
  if (phone) {
    links.push({
      kind: 'phone',
      text: formatPhoneNumber(phone),
      url: `tel:${phone}`,
    });
  }
  if (email) {
    links.push({ kind: 'email', text: email, url: `mailto:${email}` });
  }
  if (wikipediaUrl) {
    links.push({
      kind: 'wikipedia',
      text: extractHostName(wikipediaUrl),
      url: wikipediaUrl,
    });
  }
  return links;
}
