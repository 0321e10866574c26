/** Rules for displaying and comparing confidence values. */
import { LOW_CONFIDENCE_THRESHOLD } from '../../types/identification';

const MAX_CLOSE_DIFFERENCE_PERCENT = 10;

export function isLowConfidence(confidence: number): boolean {
  return confidence < LOW_CONFIDENCE_THRESHOLD;
}

/** Rounding never reaches 100%, nor lifts a low confidence to the threshold. */
export function formatConfidence(confidence: number): string {
  const maxPercent = isLowConfidence(confidence)
    ? LOW_CONFIDENCE_THRESHOLD * 100 - 1
    : 99;
  return `${Math.min(Math.round(confidence * 100), maxPercent)}%`;
}

export function areConfidencesClose(first: number, second: number): boolean {
  return (
    Math.round(Math.abs(first - second) * 100) <= MAX_CLOSE_DIFFERENCE_PERCENT
  );
}
