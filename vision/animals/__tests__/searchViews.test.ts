/** Tests the search for a small animal, with a fake network for which white pixels are the animal. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { resizeRegion } from '../../image/resizeRegion';
import { CELL_SIDE } from '../../pretrained/loadMobileNet';
import { calculateSum } from '../../statistics/vectors';
import { searchViews } from '../searchViews';

const fakeNetwork = {
  async runInference(image) {
    const { width, height } = image;
    const [columnCount, rowCount] = [width / CELL_SIDE, height / CELL_SIDE];
    const { pixels } = await resizeRegion(
      image,
      { left: 0, top: 0, width, height },
      columnCount,
      rowCount,
    );
    const values = Array.from(pixels, value => value / 255).filter(
      (_, index) => index % 3 === 0,
    );
    const logits = new Float32Array(1001);
    logits[1] = Math.min((100 * calculateSum(values)) / values.length, 12);
    return { logits, activationMap: { columnCount, rowCount, values } };
  },
};

function isInsideRegion(x, y, { left, top, width, height }) {
  return x >= left && x < left + width && y >= top && y < top + height;
}

function createScene(width, height, animalRegion) {
  const pixels = new Uint8Array(width * height * 3).map((_, index) =>
    isInsideRegion(
      Math.floor(index / 3) % width,
      Math.floor(index / 3 / width),
      animalRegion,
    )
      ? 255
      : 0,
  );
  return { width, height, pixels };
}

it('gives the most weight to a close crop of a small animal', async () => {
  const views = await searchViews(
    fakeNetwork,
    createScene(640, 480, { left: 480, top: 100, width: 60, height: 60 }),
  );

  const [{ region }] = views.sort(
    (first, second) => second.weight - first.weight,
  );

  assert.ok(
    isInsideRegion(510, 130, region) && region.width < 240,
    JSON.stringify(region),
  );
});

it('skips the search when the animal fills the photo', async () => {
  const views = await searchViews(
    fakeNetwork,
    createScene(320, 240, { left: 40, top: 40, width: 240, height: 160 }),
  );
  assert.equal(views.length, 2);
});

for (const [width, height] of [
  [1, 1],
  [1280, 1],
  [3, 1280],
]) {
  it(`keeps every crop inside a blank ${width} x ${height} image`, async () => {
    const views = await searchViews(
      fakeNetwork,
      createScene(width, height, {}),
    );
    assert.ok(
      views.every(
        ({ region }) =>
          region.left + region.width <= width &&
          region.top + region.height <= height,
      ),
    );
  });
}
