/** Estimates a reading's uncertainty from position error, uncorrected tilt and rounding. */
import type { Size } from '../../types/device';
import type { DrawingPoint } from '../../types/drawing';
import type { MarkPosition, RulerReference } from '../../types/ruler';
import { RADIANS_PER_DEGREE } from '../geography/distance';
import { calculateSpanLengthMm } from './spanLength';

export interface MeasurementContext {
  reference: RulerReference;
  photoSize: Size;
  /** The phone's tilt at capture; undefined for a gallery photo or without a motion sensor. */
  tiltDegrees?: number;
}

/** Standard deviations that hold 92% of a normal distribution. */
const COVERAGE_FACTOR = 1.75;
const MIN_UNCERTAINTY_MM = 1;
const ROUNDING_DEVIATION_MM = 1 / Math.sqrt(12);
/** Covers 90% of readings when tilts are spread evenly from 0° to 30°. */
const UNKNOWN_TILT_DEGREES = 18;
const TILT_AZIMUTHS = Array.from(
  { length: 12 },
  (_, index) => (index * Math.PI) / 6,
);
/** The motion sensor cannot detect the slope of the substrate. */
const SUBSTRATE_SLOPE_DEGREES = 2;
/** The error model diverges toward 90°, where the subject is a bank or a wall. */
const MAX_MODELED_TILT_DEGREES = 50;
/** Focal length over the photo's long side, for a 26 mm equivalent lens. */
const FOCAL_LENGTH_RATIO = 0.75;

/** Shifts each coordinate by its standard deviation, and adds the changes of the reading in quadrature. */
function calculatePositionDeviationMm(
  points: readonly MarkPosition[],
  reference: RulerReference,
): number {
  function measureShiftedSpan(
    shiftedPoint: MarkPosition,
    deltaX: number,
    deltaY: number,
  ): number {
    const shiftedPoints = points.map(point =>
      point === shiftedPoint
        ? { x: point.x + deltaX, y: point.y + deltaY }
        : point,
    );
    return calculateSpanLengthMm(shiftedPoints, reference);
  }
  const changesMm = points.flatMap(point => {
    const halfStep = point.deviationPx / 2;
    return [
      measureShiftedSpan(point, halfStep, 0) -
        measureShiftedSpan(point, -halfStep, 0),
      measureShiftedSpan(point, 0, halfStep) -
        measureShiftedSpan(point, 0, -halfStep),
    ];
  });
  return Math.hypot(...changesMm);
}

/** The relative error of a two-point calibration in the least favorable tilt direction. */
function calculateMaxTiltError(
  [start, end, referenceStart, referenceEnd]: readonly DrawingPoint[],
  { photoSize, tiltDegrees = UNKNOWN_TILT_DEGREES }: MeasurementContext,
): number {
  const modeledTiltDegrees = Math.min(
    Math.hypot(tiltDegrees, SUBSTRATE_SLOPE_DEGREES),
    MAX_MODELED_TILT_DEGREES,
  );
  const tilt = modeledTiltDegrees * RADIANS_PER_DEGREE;
  const focalLengthPx =
    FOCAL_LENGTH_RATIO * Math.max(photoSize.width, photoSize.height);

  /** First order: a nearer segment looks longer, and one along the tilt is foreshortened. */
  function calculateLogScale(
    from: DrawingPoint,
    to: DrawingPoint,
    azimuth: number,
  ): number {
    const offsetX = (from.x + to.x - photoSize.width) / 2;
    const offsetY = (from.y + to.y - photoSize.height) / 2;
    const depthChange =
      (Math.tan(tilt) *
        (offsetX * Math.cos(azimuth) + offsetY * Math.sin(azimuth))) /
      focalLengthPx;
    const alignment =
      Math.cos(Math.atan2(to.y - from.y, to.x - from.x) - azimuth) ** 2;
    return (1 + alignment) * depthChange + alignment * Math.log(Math.cos(tilt));
  }

  const errors = TILT_AZIMUTHS.map(azimuth =>
    Math.abs(
      calculateLogScale(start, end, azimuth) -
        calculateLogScale(referenceStart, referenceEnd, azimuth),
    ),
  );
  return Math.max(...errors);
}

/** `points` are those of `calculateSpanLengthMm`. Rounds to 0.5 mm, or to 1 mm from 5 mm upward. */
export function calculateUncertaintyMm(
  points: readonly MarkPosition[],
  context: MeasurementContext,
): number {
  const { reference } = context;
  const deviationMm = Math.hypot(
    calculatePositionDeviationMm(points, reference),
    ROUNDING_DEVIATION_MM,
  );
  const tiltErrorMm =
    reference.kind === 'cardCorners'
      ? 0
      : calculateSpanLengthMm(points, reference) *
        calculateMaxTiltError(points, context);
  const uncertaintyMm = Math.hypot(COVERAGE_FACTOR * deviationMm, tiltErrorMm);
  const stepMm = uncertaintyMm < 5 ? 0.5 : 1;
  return Math.max(
    MIN_UNCERTAINTY_MM,
    Math.round(uncertaintyMm / stepMm) * stepMm,
  );
}
