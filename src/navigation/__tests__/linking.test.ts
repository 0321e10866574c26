import { findFocusedRoute } from '@react-navigation/native';
import { LINKING_OPTIONS } from '../linking';

function resolvePath(path) {
  const state = LINKING_OPTIONS.getStateFromPath(path, LINKING_OPTIONS.config);
  return state && findFocusedRoute(state);
}

describe('deep links', () => {
  it.each([
    ['animals', 'Animals'],
    ['species/vulpes-vulpes', 'SpeciesDetail'],
    ['identify', 'Identify'],
    ['/parks/', 'Parks'],
    ['parks/za-kruger', 'ParkDetail'],
    ['guides', 'Guides'],
    ['journal', 'Journal'],
  ])('maps "%s" to %s', (path, routeName) => {
    expect(resolvePath(path).name).toBe(routeName);
  });

  it('ignores a route that has no deep link', () => {
    expect(resolvePath('JournalTab/JournalEditor')).toBeUndefined();
  });

  it('ignores query parameters', () => {
    expect(resolvePath('species/vulpes-vulpes?observation=1').params).toEqual({
      speciesId: 'vulpes-vulpes',
    });
  });
});
