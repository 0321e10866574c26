/** Loads one park and shows its page. */
import type { ReactElement } from 'react';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import QueryBoundary from '../components/common/QueryBoundary';
import ParkPage from '../components/parks/ParkPage';
import { usePark } from '../hooks/useParkQueries';
import { useScreenTitle } from '../hooks/useScreenTitle';
import type { ScreenProps } from '../navigation/types';

export default function ParkDetailScreen({
  navigation,
  route,
}: ScreenProps<'ParkDetail'>): ReactElement {
  const parkQuery = usePark(route.params.parkId);
  useScreenTitle(parkQuery.data?.name);
  return (
    <QueryBoundary query={parkQuery}>
      {park =>
        park ? (
          <ParkPage key={park.id} park={park} />
        ) : (
          <EmptyState
            icon="map-marker-question-outline"
            title="Not in guide"
            hint="This edition of the guide has no page for that park."
          >
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        )
      }
    </QueryBoundary>
  );
}
