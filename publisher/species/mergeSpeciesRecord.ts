/** Merges a species row with its full profile, and records which facts are model-written. */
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
function getModelWrittenFacts(
  species: SpeciesRow,
  profile: ProfileRow,
): Partial<SpeciesRecord> {
  const facts: Partial<SpeciesRecord> = {};
  if (profile.diet !== null && profile.diet !== species.diet) {
    facts.diet = profile.diet;
    facts.dietSource = 'model-written';
  }
  if (profile.iucnStatus !== null && species.iucnStatus === null) {
    facts.iucnStatus = profile.iucnStatus;
    facts.iucnSource = 'model-written';
  }
  if (profile.sizeMaxCm !== null && species.sizeKind !== 'range') {
    facts.sizeMinCm = profile.sizeMinCm;
    facts.sizeMaxCm = profile.sizeMaxCm;
    facts.sizeMeasure = profile.sizeMeasure;
    facts.sizeKind = 'range';
    facts.sizeSource = 'model-written';
  }
  if (profile.weightMaxKg !== null && species.weightKind !== 'range') {
    facts.weightMinKg = profile.weightMinKg;
    facts.weightMaxKg = profile.weightMaxKg;
    facts.weightKind = 'range';
    facts.weightSource = 'model-written';
    facts.weightRow = profile;
  }
  const isDistributionExtended =
    profile.countries.some(code => !species.countries.includes(code)) ||
    profile.continents.some(name => !species.continents.includes(name));
  if (isDistributionExtended) {
    facts.distributionSources = [
      ...species.distributionSources,
      'model-written',
    ];
  }
  return facts;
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
    ...(profile && getModelWrittenFacts(species, profile)),
  };
}
