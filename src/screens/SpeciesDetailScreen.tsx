/** Loads one species and shows its page. */
import type { ReactElement } from 'react';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import QueryBoundary from '../components/common/QueryBoundary';
import SpeciesPage from '../components/species/SpeciesPage';
import { useScreenTitle } from '../hooks/useScreenTitle';
import { useSpeciesProfile } from '../hooks/useSpeciesProfile';
import type { ScreenProps } from '../navigation/types';

export default function SpeciesDetailScreen({
  navigation,
  route,
}: ScreenProps<'SpeciesDetail'>): ReactElement {
  const { speciesId, observation } = route.params;
  const profileQuery = useSpeciesProfile(speciesId);
  useScreenTitle(profileQuery.data?.commonName);

  return (
    <QueryBoundary query={profileQuery}>
      {species =>
        species ? (
          <SpeciesPage species={species} observation={observation} />
        ) : (
          <EmptyState
            icon="paw-off"
            title="Not in guide"
            hint="This edition of the guide has no page for that animal."
          >
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        )
      }
    </QueryBoundary>
  );
}
