/** The marks that the user sets on a photo, and the readings derived from them. */
import type { DrawingPoint } from './drawing';

export const MARK_ROLES = ['reference', 'length', 'width'] as const;
export type MarkRole = (typeof MARK_ROLES)[number];

/** `magnifier` covers a drag and a nudge. */
export type InputMethod = 'tap' | 'magnifier';

/** A position in pixels of the upright photo. */
export interface MarkPosition extends DrawingPoint {
  inputMethod: InputMethod;
  /** Standard deviation of the placement error along each axis. */
  deviationPx: number;
}

export interface Mark extends MarkPosition {
  role: MarkRole;
}

export type ReferenceKind = 'coin' | 'cardEdge' | 'cardCorners' | 'custom';

/** An object of known size in the plane of the footprint. */
export interface RulerReference {
  id: string;
  kind: ReferenceKind;
  name: string;
  /** A coin's diameter, a card's long side, or the custom length. */
  lengthMm: number;
}

/** Both values are rounded as the screen shows them. */
export interface Reading {
  valueMm: number;
  uncertaintyMm: number;
}

export interface FootprintReadings {
  length: Reading;
  width: Reading;
}

export type MeasurementErrorCode =
  | 'coincidentReference'
  | 'invalidCorners'
  | 'coincidentMarks'
  | 'implausibleSize';

export interface Measurement extends Partial<FootprintReadings> {
  errorCode?: MeasurementErrorCode;
}
