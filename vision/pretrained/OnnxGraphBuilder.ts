/** Builds an ONNX model with float32 constants and outputs in memory. */
import { create, type MessageInitShape, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  type AttributeProtoSchema,
  ModelProtoSchema,
  type NodeProtoSchema,
  TensorProto_DataType as DataType,
  type TensorProtoSchema,
  type ValueInfoProtoSchema,
} from 'onnx-buf';

const IR_VERSION = 9n;
/** The last version in which ReduceMax takes its axes as an attribute. */
const OPSET_VERSION = 17n;

type AttributeValue = number | number[] | string;

function createAttribute([name, value]: [
  string,
  AttributeValue,
]): MessageInitShape<typeof AttributeProtoSchema> {
  if (typeof value === 'string') {
    return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  }
  return Array.isArray(value)
    ? { name, type: AttributeType.INTS, ints: value.map(BigInt) }
    : { name, type: AttributeType.INT, i: BigInt(value) };
}

/** Declares no shape, so that the model accepts inputs of any size. */
function createValueInfo(
  name: string,
  dataType: DataType,
): MessageInitShape<typeof ValueInfoProtoSchema> {
  const value = { elemType: dataType };
  return { name, type: { value: { case: 'tensorType', value } } };
}

export class OnnxGraphBuilder {
  private readonly nodes: MessageInitShape<typeof NodeProtoSchema>[] = [];
  private readonly constants: MessageInitShape<typeof TensorProtoSchema>[] = [];

  /** Returns the constant's name. */
  addConstant(values: ArrayLike<number>, shape: number[]): string {
    const name = `constant${this.constants.length}`;
    this.constants.push({
      name,
      dims: shape.map(BigInt),
      dataType: DataType.FLOAT,
      rawData: new Uint8Array(new Float32Array(values).buffer),
    });
    return name;
  }

  addNode(
    opType: string,
    inputs: string[],
    output: string,
    attributes: Record<string, AttributeValue> = {},
  ): void {
    this.nodes.push({
      opType,
      input: inputs,
      output: [output],
      attribute: Object.entries(attributes).map(createAttribute),
    });
  }

  serializeModel(
    input: string,
    inputType: DataType,
    outputs: string[],
  ): Uint8Array {
    const model = create(ModelProtoSchema, {
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: {
        node: this.nodes,
        initializer: this.constants,
        input: [createValueInfo(input, inputType)],
        output: outputs.map(name => createValueInfo(name, DataType.FLOAT)),
      },
    });
    return toBinary(ModelProtoSchema, model);
  }
}
