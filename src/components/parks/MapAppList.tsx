/** One link for each map app that can show directions to a park. */
import type { ReactElement } from 'react';
import { formatCoordinates } from '../../domain/geography/towns';
import { useDirectionsLinks } from '../../hooks/useDirectionsLinks';
import type { ParkSummary } from '../../types/park';
import AppText from '../common/AppText';
import LinkCard from '../common/LinkCard';
import LoadingIndicator from '../common/LoadingIndicator';

interface MapAppListProps {
  park: ParkSummary;
  onSelect: (url: string) => void;
}

export default function MapAppList({
  park,
  onSelect,
}: MapAppListProps): ReactElement {
  const links = useDirectionsLinks(park);
  if (!links) {
    return <LoadingIndicator />;
  }
  return (
    <>
      {links.map(({ appName, url }) => (
        <LinkCard
          key={appName}
          isExternal
          icon="map-outline"
          title={appName}
          onPress={() => onSelect(url)}
        />
      ))}
      <AppText variant="detail" color="secondaryText">
        The destination ({formatCoordinates(park, 3)}) is the middle of the
        park, not a gate. Check the way in before you set off.
      </AppText>
    </>
  );
}
