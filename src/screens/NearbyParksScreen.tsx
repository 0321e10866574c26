/** The parks around one park, or around the selected location. */
import type { ReactElement } from 'react';
import AppText from '../components/common/AppText';
import QueryBoundary from '../components/common/QueryBoundary';
import NearbyParkList from '../components/parks/NearbyParkList';
import ParksNearLocation from '../components/parks/ParksNearLocation';
import { useParkIndex } from '../hooks/useParkQueries';
import type { ScreenProps } from '../navigation/types';
import type { ParkIndex } from '../types/park';

export default function NearbyParksScreen({
  route,
}: ScreenProps<'NearbyParks'>): ReactElement {
  const { parkId } = route.params;
  const indexQuery = useParkIndex();

  function renderParks({ parks, parksById }: ParkIndex): ReactElement {
    const centerPark = parkId === undefined ? undefined : parksById.get(parkId);
    if (!centerPark) {
      return <ParksNearLocation parks={parks} />;
    }
    return (
      <NearbyParkList
        parks={parks}
        center={centerPark}
        centerParkId={parkId}
        header={<AppText variant="strong">Around {centerPark.name}</AppText>}
      />
    );
  }

  return <QueryBoundary query={indexQuery}>{renderParks}</QueryBoundary>;
}
