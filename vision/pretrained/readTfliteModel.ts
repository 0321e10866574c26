/** Reads the tensors and operators of a TensorFlow Lite file. Field indexes follow TensorFlow's schema.fbs. */
import { ByteBuffer } from 'flatbuffers';

const MODEL_FIELDS = { operatorCodes: 1, subgraphs: 2, buffers: 4 };
const SUBGRAPH_FIELDS = { tensors: 0, operators: 3 };
const TENSOR_FIELDS = { shape: 0, type: 1, buffer: 2, quantization: 4 };
const QUANTIZATION_FIELDS = { scales: 2, zeroPoints: 3, axis: 6 };
const OPERATOR_FIELDS = { codeIndex: 0, inputs: 1, outputs: 2, options: 4 };
const BUILTIN_CODE_FIELD = 0;
const BUFFER_DATA_FIELD = 0;
const STRIDE_FIELD = 1;

export interface TfliteTensor {
  name: string;
  shape: number[];
  /** A value of the schema's TensorType enumeration. */
  type: number;
  data: ArrayBuffer;
  /** One scale, or one per index of `quantizedAxis`. */
  scales: Float32Array;
  zeroPoint: number;
  quantizedAxis: number;
}

export interface TfliteOperator {
  /** A value of the schema's BuiltinOperator enumeration. */
  code: number;
  inputs: TfliteTensor[];
  output: TfliteTensor;
  /** Meaningful for convolutions only. */
  stride: number;
}

/** A FlatBuffers table, read with the accessors that generated code uses. An absent field is zero or empty. */
class Table {
  constructor(
    private readonly buffer: ByteBuffer,
    private readonly position: number,
  ) {}

  private findField(fieldIndex: number): number {
    const offset = this.buffer.__offset(this.position, 4 + 2 * fieldIndex);
    return offset === 0 ? 0 : this.position + offset;
  }

  readInt8(fieldIndex: number): number {
    const field = this.findField(fieldIndex);
    return field === 0 ? 0 : this.buffer.readInt8(field);
  }

  readInt32(fieldIndex: number): number {
    const field = this.findField(fieldIndex);
    return field === 0 ? 0 : this.buffer.readInt32(field);
  }

  readVector(fieldIndex: number, bytesPerElement: number): ArrayBuffer {
    const field = this.findField(fieldIndex);
    if (field === 0) {
      return new ArrayBuffer(0);
    }
    const start = this.buffer.__vector(field);
    const end = start + bytesPerElement * this.buffer.__vector_len(field);
    return new Uint8Array(this.buffer.bytes().subarray(start, end)).buffer;
  }

  readTable(fieldIndex: number): Table | null {
    const field = this.findField(fieldIndex);
    return field === 0
      ? null
      : new Table(this.buffer, this.buffer.__indirect(field));
  }

  readTables(fieldIndex: number): Table[] {
    const field = this.findField(fieldIndex);
    const start = this.buffer.__vector(field);
    return Array.from(
      { length: this.buffer.__vector_len(field) },
      (_, index) =>
        new Table(this.buffer, this.buffer.__indirect(start + 4 * index)),
    );
  }
}

function readTensor(
  table: Table,
  tensorIndex: number,
  buffers: Table[],
): TfliteTensor {
  const quantization = table.readTable(TENSOR_FIELDS.quantization);
  if (quantization === null) {
    throw new Error(
      `tensor must have quantization parameters, found none at tensorIndex ${tensorIndex}`,
    );
  }
  const [zeroPoint = 0] = new BigInt64Array(
    quantization.readVector(QUANTIZATION_FIELDS.zeroPoints, 8),
  );
  const buffer = buffers[table.readInt32(TENSOR_FIELDS.buffer)];
  return {
    name: `tensor${tensorIndex}`,
    shape: [...new Int32Array(table.readVector(TENSOR_FIELDS.shape, 4))],
    type: table.readInt8(TENSOR_FIELDS.type),
    data: buffer.readVector(BUFFER_DATA_FIELD, 1),
    scales: new Float32Array(
      quantization.readVector(QUANTIZATION_FIELDS.scales, 4),
    ),
    zeroPoint: Number(zeroPoint),
    quantizedAxis: quantization.readInt32(QUANTIZATION_FIELDS.axis),
  };
}

/** Returns the operators of the first subgraph in execution order. */
export function readTfliteModel(bytes: Uint8Array): TfliteOperator[] {
  const buffer = new ByteBuffer(bytes);
  const model = new Table(buffer, buffer.__indirect(0));
  const buffers = model.readTables(MODEL_FIELDS.buffers);
  const codes = model
    .readTables(MODEL_FIELDS.operatorCodes)
    .map(table => table.readInt8(BUILTIN_CODE_FIELD));
  const [subgraph] = model.readTables(MODEL_FIELDS.subgraphs);
  const tensors = subgraph
    .readTables(SUBGRAPH_FIELDS.tensors)
    .map((table, index) => readTensor(table, index, buffers));
  return subgraph.readTables(SUBGRAPH_FIELDS.operators).map(table => {
    const inputs = new Int32Array(table.readVector(OPERATOR_FIELDS.inputs, 4));
    const outputs = new Int32Array(
      table.readVector(OPERATOR_FIELDS.outputs, 4),
    );
    const options = table.readTable(OPERATOR_FIELDS.options);
    return {
      code: codes[table.readInt32(OPERATOR_FIELDS.codeIndex)],
      inputs: Array.from(inputs, index => tensors[index]),
      output: tensors[outputs[0]],
      stride: options?.readInt32(STRIDE_FIELD) ?? 1,
    };
  });
}
