/** The conclusion of a comparison for one species: open its page, or save it to the journal. */
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSpeciesPresence } from '../../hooks/useSpeciesPresence';
import type { Observation } from '../../types/observation';
import type { SpeciesSummary } from '../../types/species';
import ActionRow from '../common/ActionRow';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Card from '../common/Card';
import SpeciesThumbnail from '../species/SpeciesThumbnail';

interface ComparedSpeciesCardProps {
  species: SpeciesSummary;
  /** Undefined for a species without a footprint record. */
  footprintDescription: string | undefined;
  observation?: Observation;
}

export default function ComparedSpeciesCard({
  species,
  footprintDescription,
  observation,
}: ComparedSpeciesCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { data: presence } = useSpeciesPresence();
  const routeParams = { speciesId: species.id, observation };
  return (
    <Card>
      <ActionRow
        title={species.commonName}
        subtitle="Open its page"
        picture={<SpeciesThumbnail species={species} size={44} />}
        onPress={() => navigation.push('SpeciesDetail', routeParams)}
      />
      {presence?.getLevel(species) === 'outOfRange' && (
        <Badge tone="warning" label="Not known at your place" />
      )}
      <AppText variant="detail">
        {footprintDescription ??
          'The guide has no print sizes for this animal.'}
      </AppText>
      <Button
        variant="secondary"
        icon="notebook-plus-outline"
        label="Save to journal"
        accessibilityLabel={`Save to journal as ${species.commonName}`}
        onPress={() => navigation.push('JournalEditor', routeParams)}
      />
    </Card>
  );
}
