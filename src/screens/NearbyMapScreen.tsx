/** The nearby parks on a full-screen map that pans and zooms. */
import type { ReactElement } from 'react';
import QueryBoundary from '../components/common/QueryBoundary';
import NearbyMap from '../components/parks/NearbyMap';
import { useParkIndex } from '../hooks/useParkQueries';
import type { ScreenProps } from '../navigation/types';

export default function NearbyMapScreen({
  route,
}: ScreenProps<'NearbyMap'>): ReactElement {
  const { center, centerParkId } = route.params;
  const indexQuery = useParkIndex();
  return (
    <QueryBoundary query={indexQuery}>
      {({ parks }) => (
        <NearbyMap
          parks={parks}
          center={center}
          centerParkId={centerParkId}
          isFullScreen
        />
      )}
    </QueryBoundary>
  );
}
