/** Rendered training samples. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import { createRandom } from '../../statistics/random';
import { loadRenderClasses, renderCrop } from '../dataset/renderedSamples';
import { loadLabelRows } from '../labels';

const CONTENT_DIRECTORY = path.join(__dirname, '../../../content');
const renderClasses = loadRenderClasses(
  CONTENT_DIRECTORY,
  loadLabelRows(CONTENT_DIRECTORY).map(row => ({ ...row, photoCount: 0 })),
);

function renderPixels(seed: number) {
  return renderCrop(createRandom(seed), renderClasses[0], []).pixels;
}

it('renders the same pixels from the same seed', () => {
  assert.deepEqual(renderPixels(1), renderPixels(1));
});

it('renders different pixels from different seeds', () => {
  assert.notDeepEqual(renderPixels(1), renderPixels(2));
});

it('renders a non-empty pad mask for every form and tread', () => {
  const blankClasses = renderClasses.filter(
    renderClass =>
      renderClass.name !== 'no-print' &&
      !renderCrop(createRandom(1), renderClass, []).padMask?.some(Boolean),
  );
  assert.deepEqual(blankClasses, []);
});
