/** The credit line of a range map. */
import type { SourceId } from '../../types/speciesProfile';
import { SOURCE_LABELS } from '../species/sources';

export function formatRangeSources(sources: readonly SourceId[]): string {
  const labels = sources.map(sourceId => SOURCE_LABELS[sourceId]);
  return `Range: ${labels.join('; ')}.`;
}
