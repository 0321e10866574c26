/** Gives every species a status PDF: a supplied file if there is one, otherwise a generated sheet. */
import type { CellRun } from '../../src/types/speciesRange';
import type { ContentSource } from '../content/contentSource';
import { loadFootprintForms } from '../drawings/loadFootprintForms';
import { loadSilhouetteArtwork } from '../drawings/loadSilhouetteArtwork';
import { loadRanges } from '../ranges/loadRanges';
import { loadContinentCells } from '../ranges/loadRegions';
import type { ResolvedRange } from '../ranges/resolveRange';
import {
  loadSpeciesEntries,
  type SpeciesEntry,
} from '../species/loadSpeciesEntries';
import { loadTaxonGroups } from '../species/loadTaxonGroups';
import { loadFootprintRecords } from '../tracks/loadFootprintRecords';
import { loadSuppliedPdfs } from './loadSuppliedPdfs';
import { calculateContentHash, type MediaAsset } from './mediaAsset';
import { composeSheetFeet } from './statusSheet/composeSheetFeet';
import { composeSheetText } from './statusSheet/composeSheetText';
import {
  renderStatusSheet,
  SHEET_LAYOUT_VERSION,
} from './statusSheet/renderStatusSheet';

interface StatusPdf extends Pick<MediaAsset, 'render'> {
  species: SpeciesEntry;
  contentHash: string;
}

/** Exceeds every row, column and length of the cell grid. */
const RUN_FIELD_RADIX = 1000;

/** Drawings are shared by many species, so each is hashed once. */
function hashValues(
  valuesByKey: ReadonlyMap<string, unknown>,
): Map<string, string> {
  return new Map(
    [...valuesByKey].map(([key, value]) => [key, calculateContentHash(value)]),
  );
}

/** Packs the runs first, because their JSON would take seconds over all species. */
function hashCells(runs: readonly CellRun[]): string {
  const packedRuns = new Uint32Array(runs.length);
  runs.forEach(({ row, column, length }, index) => {
    packedRuns[index] =
      (row * RUN_FIELD_RADIX + column) * RUN_FIELD_RADIX + length;
  });
  return calculateContentHash(Buffer.from(packedRuns.buffer));
}

function listRangeInputs(
  { kind, sources, cells, coarseLimits, species }: ResolvedRange,
  continentsHash: string,
): unknown[] {
  return kind === 'continents'
    ? [kind, sources, species.continents, coarseLimits, continentsHash]
    : [kind, sources, hashCells(cells)];
}

/** In index order. */
export function loadStatusPdfs(source: ContentSource): StatusPdf[] {
  const { familiesByName } = source.loadOnce(loadTaxonGroups);
  const { rangesBySpeciesId, getRange } = source.loadOnce(loadRanges);
  const footprintRecords = source.loadOnce(loadFootprintRecords);
  const forms = source.loadOnce(loadFootprintForms);
  const silhouettes = source.loadOnce(loadSilhouetteArtwork);
  const suppliedPdfs = source.loadOnce(loadSuppliedPdfs);
  const formHashes = hashValues(forms);
  const silhouetteHashes = hashValues(silhouettes);
  const continentsHash = calculateContentHash(
    source.loadOnce(loadContinentCells),
  );

  function createSheetPdf(species: SpeciesEntry): StatusPdf {
    const text = composeSheetText(
      species,
      familiesByName.get(species.family)?.commonName ?? null,
    );
    const range = rangesBySpeciesId.get(species.id);
    const form = forms.get(species.pawIllustrationKey ?? '');
    const record = footprintRecords.get(species.id);
    const feet = form
      ? composeSheetFeet(form, record, species.type === 'bird')
      : [];
    return {
      species,
      contentHash: calculateContentHash([
        SHEET_LAYOUT_VERSION,
        text,
        silhouetteHashes.get(species.silhouetteKey),
        form && formHashes.get(form.key),
        feet.map(({ label, size, sizeText }) => [label, size, sizeText]),
        range && listRangeInputs(range, continentsHash),
      ]),
      render: () =>
        renderStatusSheet({
          text,
          silhouette: silhouettes.get(species.silhouetteKey)!,
          feet,
          range: getRange(species.id),
        }),
    };
  }

  return source.loadOnce(loadSpeciesEntries).map(species => {
    const bytes = suppliedPdfs.get(species.id);
    return bytes
      ? {
          species,
          contentHash: calculateContentHash(bytes),
          render: async () => bytes,
        }
      : createSheetPdf(species);
  });
}
