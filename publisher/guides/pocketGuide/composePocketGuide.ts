/** Collects everything that a pocket guide's PDF shows, from the records and drawings that the app uses. */
import { GAIT_LABELS } from '../../../src/domain/labels';
import { sortByCommonName } from '../../../src/domain/species/nameOrder';
import {
  formatFootLabel,
  formatFootSize,
  formatToesAndClaws,
} from '../../../src/domain/tracks/footprintLabels';
import {
  calculateTypicalDimensions,
  findLargerFoot,
  type FootSize,
} from '../../../src/domain/tracks/footSize';
import type { FootDrawing, FootprintForm } from '../../../src/types/drawing';
import type { FootprintRecord, FootRecord } from '../../../src/types/footprint';
import type { ContentSource } from '../../content/contentSource';
import { loadFootprintForms } from '../../drawings/loadFootprintForms';
import { loadSpecies } from '../../species/loadSpecies';
import { loadFootprintRecords } from '../../tracks/loadFootprintRecords';
import { loadSimilarSpecies } from '../../tracks/loadSimilarSpecies';
import type { GuideFile } from '../loadGuideFiles';

export interface PocketGuideFoot {
  label: string;
  drawing: FootDrawing;
  size: FootSize;
  sizeText: string;
  isLarger: boolean;
}

export interface PocketGuideSpecies {
  id: string;
  commonName: string;
  scientificName: string;
  description: string;
  feet: PocketGuideFoot[];
  /** Whether the front and hind prints differ too much for one to represent both. */
  hasDistinctFeet: boolean;
}

export interface PocketGuide {
  title: string;
  summary: string;
  species: PocketGuideSpecies[];
  similarPairs: { title: string; diagnosticTrait: string }[];
}

const MIN_DISTINCT_LENGTH_RATIO = 1.35;

function composeFoot(
  record: FootprintRecord,
  foot: FootRecord,
  form: FootprintForm,
): PocketGuideFoot {
  return {
    label: formatFootLabel(record, foot),
    drawing: form[foot.foot],
    size: calculateTypicalDimensions(foot),
    sizeText: [
      formatFootSize(foot, 'metric'),
      formatFootSize(foot, 'imperial'),
      formatToesAndClaws(foot.toeCount, foot.claws),
    ].join('\n'),
    isLarger: foot === findLargerFoot(record),
  };
}

function hasDistinctFeet({ feet }: FootprintRecord): boolean {
  const lengthsMm = feet.map(foot => calculateTypicalDimensions(foot).lengthMm);
  return (
    feet.some(
      ({ shape, toeCount }) =>
        shape !== feet[0].shape || toeCount !== feet[0].toeCount,
    ) ||
    Math.max(...lengthsMm) / Math.min(...lengthsMm) >= MIN_DISTINCT_LENGTH_RATIO
  );
}

function composeSpeciesList(
  source: ContentSource,
  speciesIds: ReadonlySet<string>,
): PocketGuideSpecies[] {
  const records = source.loadOnce(loadFootprintRecords);
  const forms = source.loadOnce(loadFootprintForms);
  const listedSpecies = source
    .loadOnce(loadSpecies)
    .species.filter(({ id }) => speciesIds.has(id));
  return sortByCommonName(listedSpecies).map(
    ({ id, commonName, scientificName }) => {
      const record = records.get(id);
      const form = record && forms.get(record.formKey);
      if (!form) {
        throw new Error(`speciesId "${id}" has no footprint record`);
      }
      return {
        id,
        commonName,
        scientificName,
        description: `${form.description} Usual trail: ${GAIT_LABELS[
          record.gait
        ].toLowerCase()}.`,
        feet: record.feet.map(foot => composeFoot(record, foot, form)),
        hasDistinctFeet: hasDistinctFeet(record),
      };
    },
  );
}

export function composePocketGuide(
  source: ContentSource,
  guide: Pick<GuideFile, 'title' | 'summary' | 'species'>,
): PocketGuide {
  const species = composeSpeciesList(source, new Set(guide.species));
  const namesById = new Map(
    species.map(({ id, commonName }) => [id, commonName]),
  );
  const similarPairs = source
    .loadOnce(loadSimilarSpecies)
    .filter(({ speciesIds }) => speciesIds.every(id => namesById.has(id)))
    .map(({ speciesIds, diagnosticTrait }) => ({
      title: `${speciesIds.map(id => namesById.get(id)).join(' or ')}?`,
      diagnosticTrait,
    }));
  return { title: guide.title, summary: guide.summary, species, similarPairs };
}
