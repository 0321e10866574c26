/** Tests the checks of species-videos.csv and of supplied status PDFs. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createSpeciesSource } from '../../species/__tests__/speciesFixtures';
import { loadSpeciesVideos } from '../loadSpeciesVideos';
import { loadSuppliedPdfs } from '../loadSuppliedPdfs';

describe('loadSpeciesVideos', () => {
  const videoUrl = 'https://www.youtube.com/watch?v=aaaaaaaaaaa';
  const foxRow = `Vulpes vulpes,${videoUrl},Fox,`;

  function loadRows(...rows: string[]) {
    const table = ['scientificName,videoUrl,title,channel', ...rows].join('\n');
    return loadSpeciesVideos(
      createSpeciesSource([{}], [], { 'species-videos.csv': table }),
    );
  }

  it('lists videos by species', () => {
    assert.deepEqual(loadRows(foxRow).get('Vulpes vulpes'), [
      { videoUrl, title: 'Fox', channel: null },
    ]);
  });

  it('rejects an unknown species', () => {
    assert.throws(
      () => loadRows(`Vulpes nulla,${videoUrl},Fox,`),
      /row 2: scientificName "Vulpes nulla"/,
    );
  });

  it('rejects a URL that is not a YouTube watch URL', () => {
    assert.throws(
      () => loadRows('Vulpes vulpes,https://videos.test/1,Fox,'),
      /row 2: videoUrl/,
    );
  });

  it('rejects a video that one species lists twice', () => {
    assert.throws(() => loadRows(foxRow, foxRow), /row 3: .* already used/);
  });
});

describe('loadSuppliedPdfs', () => {
  function loadFile(speciesId: string, content: string) {
    return loadSuppliedPdfs(
      createSpeciesSource([{}], [], {
        [`status-pdfs/${speciesId}.pdf`]: content,
      }),
    );
  }

  it('rejects a file that is not named after a species id', () => {
    assert.throws(
      () => loadFile('red-fox', '%PDF-1.5 %%EOF'),
      /id "red-fox" is not in species.csv/,
    );
  });

  it('rejects a file that is not a PDF', () => {
    assert.throws(
      () => loadFile('vulpes-vulpes', '<html>'),
      /not a complete PDF/,
    );
  });
});
