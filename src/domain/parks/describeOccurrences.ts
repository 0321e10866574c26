/** Orders and labels the parks where a species occurs. */
import type { Coordinates } from '../../types/geography';
import type {
  EvidenceKind,
  ParkOccurrence,
  ParkSummary,
} from '../../types/park';
import type { UnitSystem } from '../../types/settings';
import { calculateDistanceKm } from '../geography/distance';
import { formatParkDistance } from './parkLabels';

interface DescribedOccurrence {
  park: ParkSummary;
  detail: string;
}

const OCCURRENCE_LABELS: Record<EvidenceKind, string> = {
  signature: 'Known for it',
  recorded: 'Recorded here',
  likely: 'Likely here',
};

/** Nearest to `origin` first. Without an origin, the order of `occurrences` is kept. */
export function describeOccurrences(
  occurrences: readonly ParkOccurrence[],
  origin: Coordinates | null,
  unitSystem: UnitSystem,
): DescribedOccurrence[] {
  if (origin === null) {
    return occurrences.map(({ park, evidenceKind }) => ({
      park,
      detail: `${OCCURRENCE_LABELS[evidenceKind]} · ${park.country}`,
    }));
  }
  return occurrences
    .map(occurrence => ({
      ...occurrence,
      distanceKm: calculateDistanceKm(origin, occurrence.park),
    }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(occurrence => ({
      park: occurrence.park,
      detail: `${
        OCCURRENCE_LABELS[occurrence.evidenceKind]
      } · ${formatParkDistance(occurrence, unitSystem)}`,
    }));
}
