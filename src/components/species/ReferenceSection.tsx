/** A species' outside reference links, and the source of each fact. */
import type { ReactElement } from 'react';
import { listSourceCredits } from '../../domain/species/sources';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { SpeciesProfile } from '../../types/speciesProfile';
import ActionRow from '../common/ActionRow';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Section from '../common/Section';

interface ReferenceSectionProps {
  species: SpeciesProfile;
}

export default function ReferenceSection({
  species,
}: ReferenceSectionProps): ReactElement {
  const openLink = useOpenLink();
  const creditLines = listSourceCredits(species).map(
    ({ facts, label }) => `${facts}: ${label}.`,
  );
  return (
    <>
      <Section title="Read more">
        <Card>
          {species.referenceLinks.map(({ label, url }) => (
            <ActionRow
              key={url}
              title={label}
              isExternal
              onPress={() => openLink(url)}
            />
          ))}
        </Card>
      </Section>
      <Section title="Sources">
        <AppText variant="detail" color="secondaryText">
          {[
            ...creditLines,
            'The text is model-written and has not been reviewed by a specialist.',
          ].join('\n')}
        </AppText>
      </Section>
    </>
  );
}
