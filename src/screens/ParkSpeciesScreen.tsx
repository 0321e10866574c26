/** Every species of one park. */
import type { ReactElement } from 'react';
import QueryBoundary from '../components/common/QueryBoundary';
import ParkSpeciesList from '../components/parks/ParkSpeciesList';
import { usePark, useParkSpecies } from '../hooks/useParkQueries';
import { useScreenTitle } from '../hooks/useScreenTitle';
import type { ScreenProps } from '../navigation/types';

export default function ParkSpeciesScreen({
  route,
}: ScreenProps<'ParkSpecies'>): ReactElement {
  const { parkId } = route.params;
  useScreenTitle(usePark(parkId).data?.name);
  const speciesQuery = useParkSpecies(parkId);
  return (
    <QueryBoundary query={speciesQuery}>
      {parkSpecies => <ParkSpeciesList parkSpecies={parkSpecies} />}
    </QueryBoundary>
  );
}
