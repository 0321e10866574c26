/** User-facing wording for parks, their species evidence and its sources. */
import type {
  EvidenceKind,
  ParkSummary,
  SurveySourceId,
} from '../../types/park';
import type { UnitSystem } from '../../types/settings';
import { formatCoordinates } from '../geography/towns';
import { CONTINENT_LABELS } from '../labels';
import { formatMeasurement } from '../units/formatMeasurement';
import type { NearbyPark } from './nearbyParks';

export const EVIDENCE_LABELS: Record<EvidenceKind, string> = {
  signature: 'Known for',
  recorded: 'Recorded here',
  likely: 'Likely here',
};

const SURVEY_SOURCE_LABELS: Record<SurveySourceId, string> = {
  npspecies: 'US National Park Service (NPSpecies)',
  neocarn: 'Neotropical Carnivores (Nagy-Reis and others, 2020)',
  team: 'TEAM Network camera traps',
  ecl: 'Ecological Cascades Lab camera traps',
  mapppd: 'Antarctic Penguin Biogeography Project',
};

export function formatParkRegion({ country, continent }: ParkSummary): string {
  const continentLabel = CONTINENT_LABELS[continent];
  return country === continentLabel
    ? country
    : `${country} · ${continentLabel}`;
}

const DESIGNATION_PATTERN =
  / (National|Provincial|Nature|Natural|Game|Wildlife|Private) .*(Park|Reserve|Preserve|Refuge|Area|Monument|Sanctuary)$/;

/** "Kruger" for "Kruger National Park". */
export function formatShortParkName({ name }: ParkSummary): string {
  return name.replace(DESIGNATION_PATTERN, '');
}

export function formatParkDistance(
  { park, distanceKm }: NearbyPark,
  unitSystem: UnitSystem,
): string {
  const qualifier = park.isPositionApproximate ? 'about ' : '';
  const distance = formatMeasurement(distanceKm, 'distanceKm', unitSystem);
  return `${qualifier}${distance} · ${park.country}`;
}

export function describeDestination(park: ParkSummary): string {
  const location = park.isPositionApproximate
    ? 'is approximate: a model-written estimate of the middle of the park'
    : 'is near the middle of the park';
  const coordinates = formatCoordinates(park, 2);
  return `The destination (${coordinates}) ${location}, not an entrance. Check the way in before you set off.`;
}

export function describeEvidence(
  evidenceKind: EvidenceKind,
  surveySourceIds: readonly SurveySourceId[],
): string | null {
  switch (evidenceKind) {
    case 'signature':
      return null;
    case 'recorded':
      return `From surveys: ${surveySourceIds
        .map(id => SURVEY_SOURCE_LABELS[id])
        .join('; ')}.`;
    case 'likely':
      return 'From range maps of the wider area. Not all of them live inside the park.';
  }
}
