/** Reads and writes the trained part of animal mode: its taxa, linear head and calibrator. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';
import { listCellSchema, readTable } from '../dataset/readTable';
import type { Calibrator } from './calibrator';
import { createTaxonomy, type Taxonomy, taxonRowSchema } from './taxonomy';

export const COMMITTED_MODEL_DIRECTORY = path.join(__dirname, 'model');
const MAX_INT8 = 127;

/** One class of the linear head, which scores the square roots of an embedding. */
export interface HeadClass {
  /** Empty for the class of photos with no animal. */
  scientificName: string;
  weights: Float32Array;
  bias: number;
  /** The score of the class's mean training photo. */
  typicalScore: number;
}

export interface AnimalModel {
  taxonomy: Taxonomy;
  head: HeadClass[];
  calibrator: Calibrator;
}

/** Row n of head.csv scales row n of the 8-bit matrix in head.bin. */
const headRowSchema = z.object({
  scientificName: z.string(),
  scale: z.coerce.number(),
  bias: z.coerce.number(),
  typicalScore: z.coerce.number(),
});

const calibratorRowSchema = z.object({
  outputWeight: z.coerce.number(),
  bias: z.coerce.number(),
  weights: listCellSchema.transform(items => Float32Array.from(items, Number)),
});

function formatCell(value: unknown): string {
  if (Array.isArray(value) || value instanceof Float32Array) {
    return Array.from(value, formatCell).join('|');
  }
  return String(
    typeof value === 'number' ? Number(value.toPrecision(6)) : value,
  );
}

function writeTable<Row>(
  filePath: string,
  rowSchema: z.ZodObject,
  rows: Row[],
): void {
  const fields = Object.keys(rowSchema.shape) as (keyof Row & string)[];
  const data = rows.map(row => fields.map(field => formatCell(row[field])));
  writeFileSync(
    filePath,
    `${Papa.unparse({ fields, data }, { newline: '\n' })}\n`,
  );
}

export function getQuantizationScale(weights: Float32Array): number {
  return Math.max(...weights.map(Math.abs)) / MAX_INT8;
}

export function writeAnimalModel(
  directory: string,
  { taxonomy, head, calibrator }: AnimalModel,
): void {
  const headRows = head.map(row => ({
    ...row,
    scale: getQuantizationScale(row.weights),
  }));
  const matrix = Int8Array.from(
    headRows.flatMap(({ weights, scale }) =>
      Array.from(weights, weight => Math.round(weight / scale)),
    ),
  );
  mkdirSync(directory, { recursive: true });
  writeTable(path.join(directory, 'taxa.csv'), taxonRowSchema, [
    ...taxonomy.values(),
  ]);
  writeTable(path.join(directory, 'head.csv'), headRowSchema, headRows);
  writeFileSync(path.join(directory, 'head.bin'), matrix);
  writeTable(
    path.join(directory, 'calibrator.csv'),
    calibratorRowSchema,
    calibrator,
  );
}

export function readAnimalModel(
  directory = COMMITTED_MODEL_DIRECTORY,
): AnimalModel {
  const headRows = readTable(path.join(directory, 'head.csv'), headRowSchema);
  const matrix = new Int8Array(readFileSync(path.join(directory, 'head.bin')));
  const rowLength = matrix.length / headRows.length;
  return {
    taxonomy: createTaxonomy(
      readTable(path.join(directory, 'taxa.csv'), taxonRowSchema),
    ),
    head: headRows.map(({ scale, ...row }, index) => {
      const values = matrix.subarray(
        index * rowLength,
        (index + 1) * rowLength,
      );
      return {
        ...row,
        weights: new Float32Array(values).map(value => value * scale),
      };
    }),
    calibrator: readTable(
      path.join(directory, 'calibrator.csv'),
      calibratorRowSchema,
    ),
  };
}
