/** Merges a species row with its full profile, and records which fields are model-written. */
import { CONTINENTS } from '../../src/types/geography';
import type { CsvRow } from '../content/readCsvTable';
import type { ProfileRow, SpeciesRow } from './speciesRowSchemas';

export interface SpeciesRecord extends SpeciesRow {
  hasFullProfile: boolean;
  prominence: number;
  groupName: string | null;
  description: string | null;
  trackingTips: string | null;
  safety: string | null;
  /** The row that supplied the weight, for error messages. */
  weightRow: CsvRow<unknown>;
}

/** A cited status or range takes precedence. A profile's range replaces a single cited figure. */
function getModelWrittenFields(
  species: SpeciesRow,
  profile: ProfileRow,
): Partial<SpeciesRecord> {
  const fields: Partial<SpeciesRecord> = {};
  if (profile.diet !== null && profile.diet !== species.diet) {
    fields.diet = profile.diet;
    fields.dietSource = 'model-written';
  }
  if (profile.iucnStatus !== null && species.iucnStatus === null) {
    fields.iucnStatus = profile.iucnStatus;
    fields.iucnSource = 'model-written';
  }
  if (profile.sizeMaxCm !== null && species.sizeKind !== 'range') {
    fields.sizeMinCm = profile.sizeMinCm;
    fields.sizeMaxCm = profile.sizeMaxCm;
    fields.sizeMeasure = profile.sizeMeasure;
    fields.sizeKind = 'range';
    fields.sizeSource = 'model-written';
  }
  if (profile.weightMaxKg !== null && species.weightKind !== 'range') {
    fields.weightMinKg = profile.weightMinKg;
    fields.weightMaxKg = profile.weightMaxKg;
    fields.weightKind = 'range';
    fields.weightSource = 'model-written';
    fields.weightRow = profile;
  }
  const isDistributionExtended =
    profile.countries.some(code => !species.countries.includes(code)) ||
    profile.continents.some(name => !species.continents.includes(name));
  if (isDistributionExtended) {
    fields.distributionSources = [
      ...species.distributionSources,
      'model-written',
    ];
  }
  return fields;
}

export function mergeSpeciesRecord(
  species: SpeciesRow,
  profile: ProfileRow | undefined,
): SpeciesRecord {
  const continents = [...species.continents, ...(profile?.continents ?? [])];
  return {
    ...species,
    continents: CONTINENTS.filter(continent => continents.includes(continent)),
    countries: [
      ...new Set([...species.countries, ...(profile?.countries ?? [])]),
    ],
    habitat: profile?.habitat ?? species.habitat,
    hasFullProfile: profile !== undefined,
    prominence: profile?.prominence ?? 0,
    groupName: profile?.groupName ?? null,
    description: profile?.description ?? null,
    trackingTips: profile?.trackingTips ?? null,
    safety: profile?.safety ?? null,
    weightRow: species,
    ...(profile && getModelWrittenFields(species, profile)),
  };
}
