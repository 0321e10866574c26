/** Tests silhouette resolution by taxon and the loading of silhouette artwork. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createContentSource } from '../../content/contentSource';
import { loadSilhouetteArtwork } from '../loadSilhouetteArtwork';
import { loadSilhouettes } from '../loadSilhouettes';

const RED_FOX = {
  scientificName: 'Vulpes vulpes',
  family: 'Canidae',
  order: 'Carnivora',
  type: 'mammal',
} as const;
const PATH_ELEMENT = '<path d="M10 20H50V80H10Z"/>';

function createSource(rows: string[], svgBody = PATH_ELEMENT) {
  return createContentSource(
    createTemporaryDirectory({
      'silhouettes.csv': ['taxon,silhouette', ...rows].join('\n'),
      'drawings/silhouettes/fox.svg': `<svg>${svgBody}</svg>`,
    }),
  );
}

function resolveRedFox(rows: string[]) {
  return loadSilhouettes(createSource(rows)).resolveKey(RED_FOX);
}

function loadFoxArtwork(svgBody: string) {
  return loadSilhouetteArtwork(createSource(['Vulpes,fox'], svgBody)).get(
    'fox',
  );
}

describe('loadSilhouettes', () => {
  for (const [generalTaxon, specificTaxon] of [
    ['mammal', 'Carnivora'],
    ['Carnivora', 'Canidae'],
    ['Canidae', 'Vulpes'],
    ['Vulpes', 'Vulpes vulpes'],
  ]) {
    it(`prefers ${specificTaxon} to ${generalTaxon}`, () => {
      assert.equal(
        resolveRedFox([`${generalTaxon},wolf`, `${specificTaxon},fox`]),
        'fox',
      );
    });
  }

  it('ignores letter case', () => {
    assert.equal(resolveRedFox(['VULPES,Fox']), 'fox');
  });

  it('rejects a species that no row matches', () => {
    assert.throws(
      () => resolveRedFox(['Felidae,cat']),
      /no row matches Vulpes vulpes/,
    );
  });

  it('rejects a duplicate taxon', () => {
    assert.throws(
      () => resolveRedFox(['Vulpes,fox', 'Vulpes,wolf']),
      /silhouettes\.csv, row 3: .*row 2/,
    );
  });
});

describe('loadSilhouetteArtwork', () => {
  it('calculates the bounding box of the path', () => {
    assert.deepEqual(loadFoxArtwork(PATH_ELEMENT)?.boundingBox, {
      x: 10,
      y: 20,
      width: 40,
      height: 60,
    });
  });

  it('keeps the evenodd fill rule', () => {
    assert.equal(
      loadFoxArtwork('<path fill-rule="evenodd" d="M0 0H5V5Z"/>')?.fillRule,
      'evenodd',
    );
  });

  it('rejects a file with two paths', () => {
    assert.throws(
      () => loadFoxArtwork(PATH_ELEMENT.repeat(2)),
      /fox\.svg: expected exactly 1 <path>/,
    );
  });

  it('rejects malformed path data', () => {
    assert.throws(
      () => loadFoxArtwork('<path d="M0 0 Q"/>'),
      /fox\.svg: the "d" attribute is malformed/,
    );
  });

  it('reads a prefixed key from game-icons', () => {
    const artwork = loadSilhouetteArtwork(
      createSource(['Cervidae,game-icons-deer']),
    );
    assert.match(artwork.get('game-icons-deer')?.path ?? '', /^M/);
  });

  it('names the row of an unknown silhouette', () => {
    assert.throws(
      () => loadSilhouetteArtwork(createSource(['Cervidae,deer'])),
      /row 2: silhouette "deer"/,
    );
  });
});
