/** Builds a float32 ONNX model in memory. */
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
const OPSET_VERSION = 20n;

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
): MessageInitShape<typeof ValueInfoProtoSchema> {
  const value = { elemType: DataType.FLOAT };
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

  serializeModel(inputs: string[], outputs: string[]): Uint8Array {
    const model = create(ModelProtoSchema, {
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: {
        node: this.nodes,
        initializer: this.constants,
        input: inputs.map(createValueInfo),
        output: outputs.map(createValueInfo),
      },
    });
    return toBinary(ModelProtoSchema, model);
  }
}
