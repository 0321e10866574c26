/** Converts a quantized TensorFlow Lite MobileNetV2 to a float ONNX model that accepts any image size. */
import { TensorProto_DataType as DataType } from 'onnx-buf';
import { dequantizeTensor, getQuantizedRange } from './dequantize';
import { OnnxGraphBuilder } from './OnnxGraphBuilder';
import type { TfliteOperator, TfliteTensor } from './readTfliteModel';

const PIXEL_MIDPOINT = 128;

export const OPERATOR_CODES = {
  add: 0,
  convolution: 3,
  depthwiseConvolution: 4,
  fullyConnected: 9,
};

/** An inclusive range of class indexes. */
export type ClassRange = readonly [first: number, last: number];

interface Convolution {
  weights: Float32Array;
  biases: Float32Array;
  /** Input channels per group, height and width. */
  filterShape: number[];
  groupCount: number;
  stride: number;
}

/** Reorders weights from [outer, height, width, channel] to [outer, channel, height, width]. */
function transposeWeights(
  weights: Float32Array,
  kernelArea: number,
  channelCount: number,
): Float32Array {
  const filterLength = kernelArea * channelCount;
  return weights.map((_, index) => {
    const filterStart = index - (index % filterLength);
    const channel = Math.floor(index / kernelArea) % channelCount;
    return weights[filterStart + (index % kernelArea) * channelCount + channel];
  });
}

/** A fully connected layer is read as a 1 x 1 convolution. */
function readConvolution({
  code,
  inputs: [, weights, biases],
  stride,
}: TfliteOperator): Convolution {
  const isFullyConnected = code === OPERATOR_CODES.fullyConnected;
  const side = isFullyConnected ? 1 : weights.shape[1];
  const channelCount = weights.shape[weights.shape.length - 1];
  const groupCount =
    code === OPERATOR_CODES.depthwiseConvolution ? channelCount : 1;
  return {
    weights: transposeWeights(
      dequantizeTensor(weights),
      side ** 2,
      channelCount,
    ),
    biases: dequantizeTensor(biases),
    filterShape: [channelCount / groupCount, side, side],
    groupCount,
    stride: isFullyConnected ? 1 : stride,
  };
}

function selectClasses(
  classifier: Convolution,
  [first, last]: ClassRange,
): Convolution {
  const [featureCount] = classifier.filterShape;
  return {
    ...classifier,
    weights: classifier.weights.subarray(
      first * featureCount,
      (last + 1) * featureCount,
    ),
    biases: classifier.biases.subarray(first, last + 1),
  };
}

function addConvolution(
  graph: OnnxGraphBuilder,
  { weights, biases, filterShape, groupCount, stride }: Convolution,
  input: string,
  output: string,
): void {
  const inputs = [
    input,
    graph.addConstant(weights, [biases.length, ...filterShape]),
    graph.addConstant(biases, [biases.length]),
  ];
  graph.addNode('Conv', inputs, output, {
    auto_pad: 'SAME_UPPER',
    group: groupCount,
    strides: [stride, stride],
  });
}

/** Clipping to the quantized range also applies the fused ReLU6. */
function addClip(
  graph: OnnxGraphBuilder,
  input: string,
  output: TfliteTensor,
): void {
  const bounds = getQuantizedRange(output).map(bound =>
    graph.addConstant([bound], []),
  );
  graph.addNode('Clip', [input, ...bounds], output.name);
}

/** Converts NHWC bytes to NCHW floats from -1 to 1. */
function addNormalization(
  graph: OnnxGraphBuilder,
  input: string,
  output: string,
): void {
  const midpoint = graph.addConstant([PIXEL_MIDPOINT], []);
  graph.addNode('Transpose', [input], 'bytePlanes', { perm: [0, 3, 1, 2] });
  graph.addNode('Cast', ['bytePlanes'], 'floatPlanes', { to: DataType.FLOAT });
  graph.addNode('Sub', ['floatPlanes', midpoint], 'centeredPlanes');
  graph.addNode('Div', ['centeredPlanes', midpoint], output);
}

/**
 * The model's input is `pixels`, as NHWC bytes. Its outputs are the pooled `embedding`, the `logits`, and
 * `activationMap`: the maximum logit of `mappedClasses` at each cell of the last feature map.
 */
export function convertMobileNet(
  operators: TfliteOperator[],
  mappedClasses: ClassRange,
): Uint8Array {
  const graph = new OnnxGraphBuilder();
  const layers = operators.filter(({ code }) =>
    Object.values(OPERATOR_CODES).includes(code),
  );
  addNormalization(graph, 'pixels', layers[0].inputs[0].name);
  for (const layer of layers.slice(0, -1)) {
    const inputs = layer.inputs.map(tensor => tensor.name);
    const unclipped = `${layer.output.name}Unclipped`;
    if (layer.code === OPERATOR_CODES.add) {
      graph.addNode('Add', inputs, unclipped);
    } else {
      addConvolution(graph, readConvolution(layer), inputs[0], unclipped);
    }
    addClip(graph, unclipped, layer.output);
  }
  const [featureLayer, classifierLayer] = layers.slice(-2);
  const featureMap = featureLayer.output.name;
  const classifier = readConvolution(classifierLayer);
  graph.addNode('GlobalAveragePool', [featureMap], 'embedding');
  addConvolution(graph, classifier, 'embedding', 'logits');
  addConvolution(
    graph,
    selectClasses(classifier, mappedClasses),
    featureMap,
    'logitMaps',
  );
  graph.addNode('ReduceMax', ['logitMaps'], 'activationMap', { axes: [1] });
  return graph.serializeModel('pixels', DataType.UINT8, [
    'embedding',
    'logits',
    'activationMap',
  ]);
}
