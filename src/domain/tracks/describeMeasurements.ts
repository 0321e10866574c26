/** User-facing text on how a record's sizes were measured. */
import type { FootprintRecord } from '../../types/footprint';

function describeClawConvention({ feet }: FootprintRecord): string | null {
  const conventions = feet
    .filter(foot => foot.claws !== 'never')
    .map(foot => foot.clawsInLength);
  if (conventions.includes('yes')) {
    return 'The source’s length includes the claws.';
  }
  if (conventions.includes('unstated')) {
    return 'The source doesn’t say whether its length includes the claws.';
  }
  return conventions.length > 0 ? 'Lengths leave out the claws.' : null;
}

export function describeMeasurements(record: FootprintRecord): string {
  const hasApproximateSize = record.feet.some(
    ({ length, width }) => length.isApproximate || width.isApproximate,
  );
  const sentences = [
    describeClawConvention(record),
    hasApproximateSize &&
      'Sizes marked “approx.” are approximate: model-written, with no published source.',
  ];
  return sentences.filter(Boolean).join(' ');
}
