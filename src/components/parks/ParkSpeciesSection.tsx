/** Loads a park's species. Mounting it late keeps the range lookup out of the page's first render. */
import type { ReactElement } from 'react';
import { useParkSpecies } from '../../hooks/useParkQueries';
import type { Park } from '../../types/park';
import QueryBoundary from '../common/QueryBoundary';
import ParkSpeciesSummary from './ParkSpeciesSummary';

interface ParkSpeciesSectionProps {
  park: Park;
}

export default function ParkSpeciesSection({
  park,
}: ParkSpeciesSectionProps): ReactElement {
  const speciesQuery = useParkSpecies(park.id);
  return (
    <QueryBoundary query={speciesQuery}>
      {parkSpecies => (
        <ParkSpeciesSummary park={park} parkSpecies={parkSpecies} />
      )}
    </QueryBoundary>
  );
}
