/** Tests how labels are resolved to the catalog's names and descriptions. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createTemporaryDirectory } from '../../../../test/support/temporaryDirectory';
import { buildTaxonomy } from '../buildTaxonomy';
import { loadChecklist } from '../loadChecklist';
import { loadDescriptions } from '../loadDescriptions';
import { loadNetworkClasses } from '../loadNetworkClasses';

const directory = createTemporaryDirectory({
  'species.csv': `scientificName,commonName,type,family,synonyms
Coloeus monedula,Western Jackdaw,bird,Corvidae,Corvus monedula
Pica pica,Eurasian Magpie,bird,Corvidae,
Pica hudsonia,Black-billed Magpie,bird,Corvidae,`,
  'families.csv': 'family,commonName\nCorvidae,Crow family',
  'groups.csv': 'taxon,commonName',
  'identification/extra-families.csv':
    'family,type,commonName,genera\nPieridae,insect,Whites,Pieris',
  'identification/field-marks.csv':
    'taxon,commonName,fieldMarks\nCorvidae,,a strong bill\nPica pica,,a long tail',
  'identification/imagenet-classes.csv':
    'firstIndex,lastIndex,taxon\n18,19,Corvidae',
  'identification/label-overrides.csv':
    'source,label,taxon\ninaturalist,Pica pica hudsonia,Pica hudsonia',
  'inat_bird_labels.txt': `Corvus monedula (Eurasian Jackdaw)
Pica pica (Magpie)
Pica pica melanotos (Iberian Magpie)
Pica pica hudsonia (American Magpie)
Pica pica \\xd7 hudsonia (Hybrid Magpie)
background`,
  'inat_insect_labels.txt': 'Pieris rapae (Cabbage White)\nbackground',
});

function buildTestTaxonomy(photoLabels = []) {
  return buildTaxonomy({
    checklist: loadChecklist(directory),
    descriptions: loadDescriptions(directory),
    networkClasses: loadNetworkClasses(directory, directory),
    photoLabels,
  });
}

const taxonomy = buildTestTaxonomy();

it('maps an old name to the accepted one', () => {
  assert.deepEqual(taxonomy.get('Coloeus monedula').bird, [0]);
});

it('merges a subspecies into its species, but not a hybrid', () => {
  assert.deepEqual(taxonomy.get('Pica pica').bird, [1, 2]);
});

it('applies a label override', () => {
  assert.deepEqual(taxonomy.get('Pica hudsonia').bird, [3]);
});

it('maps a range of ImageNet classes to one taxon', () => {
  assert.deepEqual(taxonomy.get('Corvidae').imagenet, [18, 19]);
});

it('omits a genus that has one species', () => {
  assert.equal(taxonomy.get('Coloeus monedula').parentName, 'Corvidae');
});

it("prefers the catalog's English name", () => {
  assert.equal(taxonomy.get('Pica pica').name, 'Eurasian Magpie');
});

it("uses the label's English name for a species outside the catalog", () => {
  assert.equal(taxonomy.get('Pieris rapae').name, 'Cabbage White');
});

it("gives a species' own field marks as its reason", () => {
  assert.equal(taxonomy.get('Pica pica').reason, 'Check for a long tail.');
});

it("falls back to the field marks of the species' group", () => {
  assert.equal(
    taxonomy.get('Pica hudsonia').reason,
    'Check for the marks of its group: a strong bill.',
  );
});

it('rejects a photo label of no known family', () => {
  assert.throws(
    () => buildTestTaxonomy(['Unknown animal']),
    /received "Unknown animal"/,
  );
});
