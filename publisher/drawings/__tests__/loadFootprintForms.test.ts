/** Tests footprint form validation and the diagnostic traits of the bundled forms. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createFootDrawing } from '../../../src/domain/drawing/footDrawing';
import type {
  FootDrawing,
  FootprintPartKind,
} from '../../../src/types/drawing';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createContentSource } from '../../content/contentSource';
import { loadFootprintForms } from '../loadFootprintForms';

const TOE = { kind: 'toe', outline: '0,0 10,0 10,10' };
const bundledForms = loadFootprintForms(createContentSource('content'));

function loadFormText(text: string) {
  const directory = createTemporaryDirectory({
    'drawings/footprints/crane.json': text,
  });
  return loadFootprintForms(createContentSource(directory)).get('crane');
}

function loadHindParts(hind: object[]) {
  return loadFormText(
    JSON.stringify({ label: 'Crane', description: 'Three toes.', hind }),
  );
}

function getBundledForm(key: string) {
  return (
    bundledForms.get(key) ?? assert.fail(`key "${key}" is not a footprint form`)
  );
}

function listParts(drawing: FootDrawing, kind: FootprintPartKind) {
  return drawing.parts.filter(part => part.kind === kind);
}

/** The lead of the foremost toe over the next, as a fraction of the footprint length. */
function calculateToeLead(drawing: FootDrawing) {
  const [firstY, secondY] = listParts(drawing, 'toe')
    .map(toe => createFootDrawing([toe]).boundingBox.y)
    .sort((left, right) => left - right);
  return (secondY - firstY) / drawing.measuredBox.height;
}

describe('loadFootprintForms', () => {
  it('uses the hind drawing as the front drawing of a biped', () => {
    assert.deepEqual(loadHindParts([TOE])?.front.parts, [TOE]);
  });

  it('names the file that contains invalid JSON', () => {
    assert.throws(() => loadFormText('{'), /crane\.json: invalid JSON/);
  });

  it('names the part whose outline is malformed', () => {
    assert.throws(
      () => loadHindParts([TOE, { ...TOE, outline: '0,0 10' }]),
      /crane\.json: hind\.1\.outline: expected 3 or more/,
    );
  });

  it('rejects a foot without a measured part', () => {
    assert.throws(
      () => loadHindParts([{ ...TOE, kind: 'claw' }]),
      /at least one measured part/,
    );
  });
});

describe('bundled footprint forms', () => {
  it('gives the cougar a leading toe', () => {
    assert.ok(calculateToeLead(getBundledForm('cougar').front) > 0.04);
  });

  it('gives the dog level middle toes', () => {
    assert.ok(calculateToeLead(getBundledForm('dog').front) < 0.01);
  });

  it('sets the dewclaws of a pig wider than its hoof', () => {
    const { boundingBox, measuredBox } = getBundledForm('pig').front;
    assert.ok(boundingBox.width > measuredBox.width * 1.2);
  });

  it('keeps the dewclaws of a deer within the width of its hoof', () => {
    const { boundingBox, measuredBox } = getBundledForm('deer').front;
    assert.equal(boundingBox.width, measuredBox.width);
  });

  it('gives the beaver a web on the hind foot only', () => {
    const { front, hind } = getBundledForm('beaver');
    assert.deepEqual(
      [front, hind].map(foot => listParts(foot, 'web').length),
      [0, 1],
    );
  });

  it('gives the squirrel four front toes and five hind toes', () => {
    const { front, hind } = getBundledForm('squirrel');
    assert.deepEqual(
      [front, hind].map(foot => listParts(foot, 'toe').length),
      [4, 5],
    );
  });
});
