/** A park's website, phone, e-mail and Wikipedia links. A missing one has no row. */
import type { ReactElement } from 'react';
import {
  listContactLinks,
  type ContactKind,
} from '../../domain/parks/contactLinks';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { Park } from '../../types/park';
import type { IconName } from '../common/Icon';
import LinkCard from '../common/LinkCard';
import Section from '../common/Section';

interface ContactSectionProps {
  park: Park;
}

const CONTACT_ROWS: Record<ContactKind, { title: string; icon: IconName }> = {
  website: { title: 'Website', icon: 'web' },
  phone: { title: 'Phone', icon: 'phone-outline' },
  email: { title: 'E-mail', icon: 'email-outline' },
  wikipedia: { title: 'Wikipedia', icon: 'wikipedia' },
};

export default function ContactSection({
  park,
}: ContactSectionProps): ReactElement | null {
  const openLink = useOpenLink();
  const links = listContactLinks(park);
  if (links.length === 0) {
    return null;
  }
  return (
    <Section title="Contacts and links">
      {links.map(({ kind, text, url }) => (
        <LinkCard
          key={kind}
          {...CONTACT_ROWS[kind]}
          isExternal
          subtitle={text}
          onPress={() => openLink(url)}
        />
      ))}
    </Section>
  );
}
