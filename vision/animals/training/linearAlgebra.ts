/** The matrix operations of linear discriminant analysis. A matrix is an array of rows. */
import { TensorProto_DataType as DataType } from 'onnx-buf';
import { Tensor } from 'onnxruntime-node';
import { createSession } from '../../createSession';
import { OnnxGraphBuilder } from '../../pretrained/OnnxGraphBuilder';
import { addScaledVector, calculateDotProduct } from '../../statistics/vectors';

type Matrix = Float32Array[];

/** Returns the transpose of `rows` times `rows`. ONNX Runtime does this far faster than JavaScript. */
export async function calculateGramMatrix(rows: Matrix): Promise<Matrix> {
  const size = rows[0].length;
  const values = new Float32Array(rows.length * size);
  rows.forEach((row, index) => values.set(row, index * size));
  const graph = new OnnxGraphBuilder();
  graph.addNode('Gemm', ['rows', 'rows'], 'product', { transA: 1 });
  const session = await createSession(
    graph.serializeModel('rows', DataType.FLOAT, ['product']),
  );
  const { product } = await session.run({
    rows: new Tensor(values, [rows.length, size]),
  });
  await session.release();
  return Array.from({ length: size }, (_, index) =>
    (product.data as Float32Array).slice(index * size, (index + 1) * size),
  );
}

/** Returns the lower triangular Cholesky factor of a positive definite matrix. */
export function factorizeMatrix(matrix: Matrix): Matrix {
  const factor = matrix.map((_, row) => new Float32Array(row + 1));
  for (let row = 0; row < matrix.length; row++) {
    for (let column = 0; column <= row; column++) {
      const residual =
        matrix[row][column] -
        calculateDotProduct(factor[row], factor[column], column);
      factor[row][column] =
        row === column
          ? Math.sqrt(residual)
          : residual / factor[column][column];
    }
  }
  return factor;
}

/** Solves `matrix * solution = target`, given the Cholesky `factor` of the matrix. */
export function solveLinearSystem(
  factor: Matrix,
  target: Float32Array,
): Float32Array {
  const solution = target.slice();
  for (let row = 0; row < factor.length; row++) {
    solution[row] -= calculateDotProduct(factor[row], solution, row);
    solution[row] /= factor[row][row];
  }
  for (let row = factor.length - 1; row >= 0; row--) {
    solution[row] /= factor[row][row];
    addScaledVector(solution.subarray(0, row), factor[row], -solution[row]);
  }
  return solution;
}
