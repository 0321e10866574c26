/** Tests which footprint a species gets: its own, its taxon's or none. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createContentSource } from '../../content/contentSource';
import { loadFootprintResolver } from '../loadFootprintResolver';
import { formatTracksCsv } from './trackFixtures';

const TAXON_HEADER = 'taxon,form,frontToeCount,hindToeCount,claws,gait';

function resolveFields(
  taxonRows: string[],
  scientificName: string,
  family: string,
  order = 'Carnivora',
) {
  const directory = createTemporaryDirectory({
    'tracks.csv': formatTracksCsv([{}]),
    'family-tracks.csv': [TAXON_HEADER, ...taxonRows].join('\n'),
  });
  const resolver = loadFootprintResolver(createContentSource(directory));
  return resolver.resolveFields({ scientificName, family, order });
}

describe('loadFootprintResolver', () => {
  const canidaeRow = 'Canidae,coyote,4,4,usually,trot';

  it('prefers the species record to the family entry', () => {
    const fields = resolveFields([canidaeRow], 'Vulpes vulpes', 'Canidae');
    assert.equal(fields.pawIllustrationKey, 'red-fox');
  });

  it('falls back to the family entry', () => {
    assert.deepEqual(resolveFields([canidaeRow], 'Canis simensis', 'Canidae'), {
      pawIllustrationKey: 'coyote',
      toeCount: 4,
    });
  });

  it('prefers the genus entry to the family entry', () => {
    const rows = [canidaeRow, 'Urocyon,gray-fox,4,4,sometimes,trot'];
    const fields = resolveFields(rows, 'Urocyon littoralis', 'Canidae');
    assert.equal(fields.pawIllustrationKey, 'gray-fox');
  });

  it('uses the hind toe count of a bird from its order entry', () => {
    const rows = ['Passeriformes,perching-bird,,4,usually,hop'];
    const fields = resolveFields(
      rows,
      'Parus major',
      'Paridae',
      'Passeriformes',
    );
    assert.equal(fields.toeCount, 4);
  });

  it('returns no footprint for a genus that is exempt from its family entry', () => {
    const rows = ['Mustelidae,marten,5,5,usually,lope', 'Enhydra,,,,,'];
    const fields = resolveFields(rows, 'Enhydra lutris', 'Mustelidae');
    assert.deepEqual(fields, { pawIllustrationKey: null, toeCount: null });
  });

  it('returns no footprint for an unlisted family', () => {
    const fields = resolveFields([canidaeRow], 'Phoca vitulina', 'Phocidae');
    assert.deepEqual(fields, { pawIllustrationKey: null, toeCount: null });
  });

  it('rejects an entry that has a form but no traits', () => {
    assert.throws(
      () => resolveFields(['Canidae,coyote,,,,'], 'Canis simensis', 'Canidae'),
      /row 2: form "coyote" requires hindToeCount, claws and gait/,
    );
  });
});
