/** Turns the marks on a photo into a length and a width, or an error code. */
import type {
  Mark,
  Measurement,
  MeasurementErrorCode,
  Reading,
} from '../../types/ruler';
import { DIMENSION_NAMES } from '../tracks/sizeInputs';
import { isCardOutline, orderCardCorners } from './cardHomography';
import { calculateDistance } from './geometry';
import { filterMarks, getRequiredMarkCount } from './markSequence';
import { calculateSpanLengthMm } from './spanLength';
import { calculateUncertaintyMm, type MeasurementContext } from './uncertainty';

/** Two marks closer than this fraction of the photo's long side count as coincident. */
const MIN_SPAN_FRACTION = 0.008;
/** The largest footprint that a journal entry accepts. */
const MAX_READING_MM = 1000;

function areCoincident(
  [start, end]: readonly Mark[],
  { photoSize }: MeasurementContext,
): boolean {
  return (
    calculateDistance(start, end) <
    MIN_SPAN_FRACTION * Math.max(photoSize.width, photoSize.height)
  );
}

function findCalibrationError(
  referenceMarks: readonly Mark[],
  context: MeasurementContext,
): MeasurementErrorCode | undefined {
  if (context.reference.kind !== 'cardCorners') {
    return areCoincident(referenceMarks, context)
      ? 'coincidentReference'
      : undefined;
  }
  return isCardOutline(referenceMarks) &&
    !areCoincident(referenceMarks, context)
    ? undefined
    : 'invalidCorners';
}

/** Returns undefined for a value that is out of range or no larger than its uncertainty. */
function createReading(
  points: readonly Mark[],
  context: MeasurementContext,
): Reading | undefined {
  const valueMm = Math.round(calculateSpanLengthMm(points, context.reference));
  const uncertaintyMm = calculateUncertaintyMm(points, context);
  return valueMm <= MAX_READING_MM && uncertaintyMm < valueMm
    ? { valueMm, uncertaintyMm }
    : undefined;
}

/** Measures each dimension whose marks are set, once the calibration is complete and valid. */
export function measureFootprint(
  marks: readonly Mark[],
  context: MeasurementContext,
): Measurement {
  const { kind } = context.reference;
  const unorderedMarks = filterMarks(marks, 'reference');
  if (unorderedMarks.length !== getRequiredMarkCount('reference', kind)) {
    return {};
  }
  const referenceMarks =
    kind === 'cardCorners' ? orderCardCorners(unorderedMarks) : unorderedMarks;
  const errorCode = findCalibrationError(referenceMarks, context);
  if (errorCode) {
    return { errorCode };
  }

  const measurement: Measurement = {};
  for (const dimensionName of DIMENSION_NAMES) {
    const spanMarks = filterMarks(marks, dimensionName);
    if (spanMarks.length < 2) {
      break;
    }
    if (areCoincident(spanMarks, context)) {
      return { ...measurement, errorCode: 'coincidentMarks' };
    }
    const reading = createReading([...spanMarks, ...referenceMarks], context);
    if (!reading) {
      return { ...measurement, errorCode: 'implausibleSize' };
    }
    measurement[dimensionName] = reading;
  }
  return measurement;
}
