/** One link for each map app that can show directions to a park. */
import type { ReactElement } from 'react';
import { describeDestination } from '../../domain/parks/parkLabels';
import { useDirectionsLinks } from '../../hooks/useDirectionsLinks';
import type { ParkSummary } from '../../types/park';
import LinkCard from '../common/LinkCard';
import LoadingIndicator from '../common/LoadingIndicator';
import Notice from '../common/Notice';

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
      <Notice
        tone={park.isPositionApproximate ? 'warning' : 'info'}
        message={describeDestination(park)}
      />
      {links.map(({ appName, url }) => (
        <LinkCard
          key={appName}
          isExternal
          icon="map-outline"
          title={appName}
          onPress={() => onSelect(url)}
        />
      ))}
    </>
  );
}
