/** Composes a short description from the facts of a park that has no written one. */
import type { ParkRow } from './parkRowSchemas';

/** Matched against the park's name in this order. */
const DESIGNATIONS = [
  'national park reserve',
  'national park',
  'national nature park',
  'national natural park',
  'national monument',
  'national seashore',
  'national lakeshore',
  'national recreation area',
  'provincial park',
  'state park',
  'marine park',
  'forest park',
  'nature park',
  'biosphere reserve',
  'game reserve',
  'forest reserve',
  'nature reserve',
  'wildlife reserve',
  'wildlife refuge',
  'wildlife sanctuary',
  'bird sanctuary',
];

const COUNTRY_WITH_ARTICLE_PATTERN =
  /^(United |Netherlands|Philippines|Bahamas|Gambia|Comoros|French Southern|Falkland|Pitcairn)|Republic|Virgin Islands/;

export function composeParkDescription({
  name,
  country,
  locality,
}: Pick<ParkRow, 'name' | 'country' | 'locality'>): string {
  if (name.includes('(ASPA ')) {
    return 'An Antarctic Specially Protected Area, designated under the Antarctic Treaty.';
  }
  const designation =
    DESIGNATIONS.find(candidate => name.toLowerCase().includes(candidate)) ??
    'protected area';
  const countryPhrase = COUNTRY_WITH_ARTICLE_PATTERN.test(country)
    ? `the ${country}`
    : country;
  const localityPhrase = locality ? `, ${locality}` : '';
  return `A ${designation} in ${countryPhrase}${localityPhrase}.`;
}
