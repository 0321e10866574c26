/** Tests gait layouts and species artwork against the bundled catalog. */
import { openBundledCatalog } from '../../../test/support/bundledCatalog';
import { GAITS } from '../../types/observation';
import {
  loadFootprintForm,
  loadGaitLayout,
  loadSpeciesArtwork,
} from '../drawingService';

const catalog = openBundledCatalog();

describe('loadGaitLayout', () => {
  it.each(GAITS)(
    'spans the %s stride between two footprints of the same foot',
    async gait => {
      const { footprints, stride } = await loadGaitLayout(catalog, gait);
      const [{ foot, center }] = footprints;
      const expectedCenter = {
        x: expect.closeTo(center.x + stride.end.x - stride.start.x),
        y: center.y,
      };
      expect(footprints).toContainEqual(
        expect.objectContaining({ foot, center: expectedCenter }),
      );
    },
  );

  it('positions the hind pair ahead of the front footprints in a bound', async () => {
    const { footprints } = await loadGaitLayout(catalog, 'bound');
    const firstGroup = [...footprints]
      .sort((left, right) => left.center.x - right.center.x)
      .slice(0, 4);
    expect(firstGroup.map(({ foot }) => foot)).toEqual([
      'front',
      'front',
      'hind',
      'hind',
    ]);
  });

  it('includes a tail drag in a sprawl', async () => {
    const { tailDragPath } = await loadGaitLayout(catalog, 'sprawl');
    expect(tailDragPath).toMatch(/^M/);
  });
});

describe('loadSpeciesArtwork', () => {
  it('selects the larger foot', async () => {
    const form = await loadFootprintForm(catalog, 'black-bear');
    const { footprint } = await loadSpeciesArtwork(catalog, {
      silhouetteKey: 'bear',
      pawIllustrationKey: 'black-bear',
    });
    expect(footprint).toBe(form.hind);
  });

  it('returns no footprint when pawIllustrationKey is null', async () => {
    const { footprint } = await loadSpeciesArtwork(catalog, {
      silhouetteKey: 'whale',
      pawIllustrationKey: null,
    });
    expect(footprint).toBeNull();
  });
});
