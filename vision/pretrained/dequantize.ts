/** Converts TensorFlow Lite's quantized tensors to floats. */
import type { TfliteTensor } from './readTfliteModel';

export const TENSOR_TYPES = { int32: 2, uint8: 3, int8: 9 };

function readIntegers({ name, type, data }: TfliteTensor): ArrayLike<number> {
  switch (type) {
    case TENSOR_TYPES.int32:
      return new Int32Array(data);
    case TENSOR_TYPES.uint8:
      return new Uint8Array(data);
    case TENSOR_TYPES.int8:
      return new Int8Array(data);
    default:
      throw new Error(`${name} must have an integer type, received ${type}`);
  }
}

export function dequantizeTensor(tensor: TfliteTensor): Float32Array {
  const { shape, scales, zeroPoint, quantizedAxis } = tensor;
  const axisStride = shape
    .slice(quantizedAxis + 1)
    .reduce((product, size) => product * size, 1);
  return new Float32Array(readIntegers(tensor)).map(
    (value, index) =>
      (value - zeroPoint) *
      scales[Math.floor(index / axisStride) % scales.length],
  );
}

/** Returns the least and the greatest value that an 8-bit tensor can represent. */
export function getQuantizedRange({
  type,
  scales,
  zeroPoint,
}: TfliteTensor): number[] {
  const bounds = type === TENSOR_TYPES.int8 ? [-128, 127] : [0, 255];
  return bounds.map(bound => (bound - zeroPoint) * scales[0]);
}
