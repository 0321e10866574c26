/** The committed model on rendered photos. */
import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { decodeImage } from '../../image/decodeImage';
import { calculateSum } from '../../statistics/vectors';
import { loadFootprintClassifier } from '../loadFootprintClassifier';
import { COMMITTED_MODEL_DIRECTORY } from '../modelMetadata';
import { renderFootprintPhoto } from '../renderFootprintPhoto';

const classifierPromise = loadFootprintClassifier();

async function identifyForm(formKey: string, framing = {}) {
  const classifier = await classifierPromise;
  const image = await decodeImage(
    await renderFootprintPhoto(formKey, { size: 400, framing }),
    classifier.maxImageSide,
  );
  const [candidate] = await classifier.classifyImage(image);
  return candidate.scientificName;
}

async function classifyBlankImage(width: number, height: number) {
  return (await classifierPromise).classifyImage({
    width,
    height,
    pixels: new Uint8Array(width * height * 3).fill(128),
  });
}

it('identifies a bear footprint', async () => {
  assert.equal(await identifyForm('black-bear'), 'Ursus');
});

it('identifies a cougar footprint as a cat', async () => {
  assert.match(
    await identifyForm('cougar'),
    /^(Felidae|Puma concolor|Panthera)$/,
  );
});

it('identifies an upside-down footprint', async () => {
  assert.equal(
    await identifyForm('raccoon', { angle: Math.PI }),
    'Procyon lotor',
  );
});

it('finds a small footprint away from the center', async () => {
  assert.equal(
    await identifyForm('deer', { x: 0.75, y: 0.25, side: 0.2 }),
    'Artiodactyla',
  );
});

it('returns no candidates for a blank photo', async () => {
  assert.deepEqual(await classifyBlankImage(640, 480), []);
});

it('accepts a photo that is one pixel high', async () => {
  assert.deepEqual(await classifyBlankImage(640, 1), []);
});

it('stores the model in less than 5 MB', () => {
  const sizes = readdirSync(COMMITTED_MODEL_DIRECTORY).map(
    fileName => statSync(path.join(COMMITTED_MODEL_DIRECTORY, fileName)).size,
  );
  assert.ok(calculateSum(sizes) < 5_000_000);
});
