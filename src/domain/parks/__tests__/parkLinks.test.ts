/** Tests a park's directions links and contact links. */
import { createTestPark } from '../../../../test/factories/park';
import { listContactLinks } from '../contactLinks';
import { listDirectionsLinks } from '../directionsLinks';

describe('listDirectionsLinks', () => {
  const destination = { name: 'Doñana (N&S)', lat: 37.04, lon: -6.43 };
  const encodedName = 'Do%C3%B1ana%20%28N%26S%29';

  it.each([
    ['Apple Maps', 'ios', 'https://maps.apple.com/?daddr=37.04,-6.43'],
    [
      'Google Maps',
      'android',
      'https://www.google.com/maps/dir/?api=1&destination=37.04,-6.43',
    ],
    ['Waze', 'ios', 'waze://?ll=37.04,-6.43&navigate=yes'],
    ['Organic Maps', 'android', `om://map?v=1&ll=37.04,-6.43&n=${encodedName}`],
    [
      'OsmAnd',
      'ios',
      `osmandmaps://navigate?lat=37.04&lon=-6.43&title=${encodedName}`,
    ],
    [
      'Another map app',
      'android',
      `geo:37.04,-6.43?q=37.04,-6.43(${encodedName})`,
    ],
  ])('builds the link for %s on %s', (appName, platform, url) => {
    expect(listDirectionsLinks(destination, platform)).toContainEqual(
      expect.objectContaining({ appName, url }),
    );
  });

  it('omits Apple Maps on Android', () => {
    expect(
      listDirectionsLinks(destination, 'android').map(link => link.appName),
    ).not.toContain('Apple Maps');
  });
});

describe('listContactLinks', () => {
  it('returns nothing for a park without contacts', () => {
    expect(listContactLinks(createTestPark())).toEqual([]);
  });

  it.each([
    [
      'website',
      'https://www.example.org/parks?id=1',
      'example.org',
      'https://www.example.org/parks?id=1',
    ],
    ['phone', '+13075550100', '+1 307 555 0100', 'tel:+13075550100'],
    [
      'email',
      'park@example.org',
      'park@example.org',
      'mailto:park@example.org',
    ],
  ])('builds the %s link', (kind, value, text, url) => {
    expect(listContactLinks(createTestPark({ [kind]: value }))).toEqual([
      { kind, text, url },
    ]);
  });
});
