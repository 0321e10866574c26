/** Tests the path from a TensorFlow Lite file to ONNX Runtime, on a small model with known outputs. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { Builder } from 'flatbuffers';
import { Tensor } from 'onnxruntime-node';
import { createSession } from '../../createSession';
import { convertMobileNet, OPERATOR_CODES } from '../convertMobileNet';
import { TENSOR_TYPES } from '../dequantize';
import { readTfliteModel } from '../readTfliteModel';

const { int8, int32, uint8 } = TENSOR_TYPES;

/** A 3 x 3 depthwise kernel that doubles the offset of channel 0 and triples that of channel 1. */
const DEPTHWISE_KERNEL = new Int8Array(18);
DEPTHWISE_KERNEL.set([4, 12], 8);

const TENSORS = [
  { type: uint8 },
  {
    type: int8,
    shape: [1, 3, 3, 2],
    data: DEPTHWISE_KERNEL,
    scales: [64, 32],
    axis: 3,
  },
  { type: int32, shape: [2], data: Int32Array.of(1, 0) },
  { type: uint8 },
  // Class 0 is the sum of the channels, and class 1 their difference.
  {
    type: uint8,
    shape: [2, 2],
    data: Uint8Array.of(129, 129, 129, 127),
    zeroPoint: 128n,
  },
  { type: int32, shape: [2], data: Int32Array.of(0, 0) },
  { type: uint8 },
];
const OPERATORS = [
  { code: OPERATOR_CODES.depthwiseConvolution, inputs: [0, 1, 2], output: 3 },
  { code: OPERATOR_CODES.fullyConnected, inputs: [3, 4, 5], output: 6 },
];

/** Writes a typed array as a vector, an array as a vector of tables, and an object keyed by field index as a table. */
function writeValue(builder, value) {
  if (ArrayBuffer.isView(value)) {
    builder.startVector(
      value.BYTES_PER_ELEMENT,
      value.length,
      value.BYTES_PER_ELEMENT,
    );
    new Int8Array(value.buffer)
      .toReversed()
      .forEach(byte => builder.writeInt8(byte));
    return builder.endVector();
  }
  if (Array.isArray(value)) {
    const offsets = value.map(item => writeValue(builder, item));
    builder.startVector(4, offsets.length, 4);
    offsets.reverse().forEach(offset => builder.addOffset(offset));
    return builder.endVector();
  }
  const fields = Object.entries(value).map(([index, field]) =>
    typeof field === 'number'
      ? ['addFieldInt32', Number(index), field]
      : ['addFieldOffset', Number(index), writeValue(builder, field)],
  );
  builder.startObject(8);
  fields.forEach(([method, index, field]) => builder[method](index, field, 0));
  return builder.endObject();
}

function createTfliteFile() {
  const tensors = TENSORS.map(
    ({ type, shape = [], scales = [1], zeroPoint = 0n, axis = 0 }, index) => ({
      0: Int32Array.from(shape),
      1: type,
      2: index,
      4: {
        2: Float32Array.from(scales),
        3: BigInt64Array.of(zeroPoint),
        6: axis,
      },
    }),
  );
  const operators = OPERATORS.map(({ inputs, output }, index) => ({
    0: index,
    1: Int32Array.from(inputs),
    2: Int32Array.of(output),
    4: { 1: 1 },
  }));
  const builder = new Builder();
  builder.finish(
    writeValue(builder, {
      1: OPERATORS.map(({ code }) => ({ 0: code })),
      2: [{ 0: tensors, 3: operators }],
      4: TENSORS.map(({ data }) =>
        data ? { 0: new Uint8Array(data.buffer) } : {},
      ),
    }),
  );
  return builder.asUint8Array();
}

/** Each pixel has two channels, given as offsets from 128. */
async function runModel(firstPixel, secondPixel) {
  const session = await createSession(
    convertMobileNet(readTfliteModel(createTfliteFile()), [1, 1]),
  );
  const bytes = Uint8Array.from(
    [...firstPixel, ...secondPixel],
    offset => 128 + offset,
  );
  return session.run({ pixels: new Tensor(bytes, [1, 1, 2, 2]) });
}

it('pools the features of weights with one scale per channel', async () => {
  const { embedding } = await runModel([1, 2], [3, 4]);
  assert.deepEqual([...embedding.data], [5, 9]);
});

it('classifies with weights that have a zero point', async () => {
  const { logits } = await runModel([1, 2], [3, 4]);
  assert.deepEqual([...logits.data], [14, -4]);
});

it('maps the logits of the selected classes at each cell', async () => {
  const { activationMap } = await runModel([1, 2], [3, 4]);
  assert.deepEqual([...activationMap.data], [-3, -5]);
});

it('clips activations to their quantized range', async () => {
  const { embedding } = await runModel([-9, 127], [-9, 127]);
  assert.deepEqual([...embedding.data], [0, 255]);
});
