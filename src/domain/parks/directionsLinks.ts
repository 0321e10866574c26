/** Builds the deep links that open a park's coordinates in an external map app. */
import type { Coordinates } from '../../types/geography';

export interface DirectionsLink {
  appName: string;
  url: string;
  /** An https link opens in the browser when its app is missing. A custom scheme does not. */
  requiresInstalledApp: boolean;
}

/** Parentheses delimit the label in a geo URI, and `encodeURIComponent` leaves them as they are. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
}

function createLink(appName: string, url: string): DirectionsLink {
  return { appName, url, requiresInstalledApp: !url.startsWith('https:') };
}

export function listDirectionsLinks(
  destination: Coordinates & { name: string },
  platform: string,
): DirectionsLink[] {
  const { lat, lon } = destination;
  const point = `${lat},${lon}`;
  const label = encodeLabel(destination.name);
  const commonLinks = [
    createLink(
      'Google Maps',
      `https://www.google.com/maps/dir/?api=1&destination=${point}`,
    ),
    createLink('Waze', `waze://?ll=${point}&navigate=yes`),
    createLink('Organic Maps', `om://map?v=1&ll=${point}&n=${label}`),
  ];
  if (platform === 'android') {
    return [
      ...commonLinks,
      createLink('Another map app', `geo:${point}?q=${point}(${label})`),
    ];
  }
  return [
    createLink('Apple Maps', `https://maps.apple.com/?daddr=${point}`),
    ...commonLinks,
    createLink(
      'OsmAnd',
      `osmandmaps://navigate?lat=${lat}&lon=${lon}&title=${label}`,
    ),
  ];
}
