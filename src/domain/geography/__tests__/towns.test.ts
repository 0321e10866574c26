import { openBundledCatalog } from '../../../../test/support/bundledCatalog';
import { loadTownIndex } from '../../../services/searchService';
import { describePosition, searchTowns } from '../towns';

const catalog = openBundledCatalog();

describe('searchTowns', () => {
  it('ranks the largest town of a name first', async () => {
    const [town] = searchTowns(await loadTownIndex(catalog), 'paris', 1);
    expect(town.regionName).toBe('France');
  });

  it('matches a name without its diacritics', async () => {
    const [town] = searchTowns(await loadTownIndex(catalog), 'lodz', 1);
    expect(town.name).toBe('Łódź');
  });
});

describe('describePosition', () => {
  it('names the nearest town', async () => {
    expect(
      describePosition(await loadTownIndex(catalog), {
        lat: 40.0,
        lon: -105.4,
      }),
    ).toBe('Near Boulder');
  });

  it('gives the coordinates of a position far from any town', async () => {
    expect(
      describePosition(await loadTownIndex(catalog), { lat: 0, lon: -140 }),
    ).toBe('0.00° N, 140.00° W');
  });
});
