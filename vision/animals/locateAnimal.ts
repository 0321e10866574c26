/** Calculates the crop around the peak of a view's class activation map. */
import type { ActivationMap } from '../pretrained/loadMobileNet';
import { calculateSum } from '../statistics/vectors';
import type { ImageRegion } from '../types';

/** Gaussian weight of an adjacent cell, relative to the cell itself. */
const NEIGHBOR_WEIGHT = 0.36;
/** A cell's receptive field is centered this far across it, because the network pads asymmetrically. */
const CELL_CENTER = 0.75;
const CROP_MARGIN = 1.25;

interface Cell {
  column: number;
  row: number;
  activation: number;
}

function listCells({ columnCount, values }: ActivationMap): Cell[] {
  return Array.from(values, (activation, cellIndex) => ({
    column: cellIndex % columnCount,
    row: Math.floor(cellIndex / columnCount),
    activation,
  }));
}

function calculateSquaredDistance(first: Cell, second: Cell): number {
  return (first.column - second.column) ** 2 + (first.row - second.row) ** 2;
}

function blurCells(cells: Cell[]): Cell[] {
  return cells.map(cell => {
    const neighbors = cells.filter(
      other => calculateSquaredDistance(cell, other) <= 2,
    );
    const weights = neighbors.map(
      other => NEIGHBOR_WEIGHT ** calculateSquaredDistance(cell, other),
    );
    const total = calculateSum(
      neighbors.map((other, index) => other.activation * weights[index]),
    );
    return { ...cell, activation: total / calculateSum(weights) };
  });
}

/** Returns the cells that are connected to the peak and above the mid-range, with their excess activation. */
function findPeakComponent(cells: Cell[]): Cell[] {
  const [peak, ...others] = cells.toSorted(
    (first, second) => second.activation - first.activation,
  );
  const threshold =
    (peak.activation + Math.min(...cells.map(cell => cell.activation))) / 2;
  const activeCells = others.filter(cell => cell.activation >= threshold);
  const component = new Set([peak]);
  // Iteration also visits the cells that are added, which makes this a flood fill.
  for (const cell of component) {
    activeCells
      .filter(other => calculateSquaredDistance(cell, other) === 1)
      .forEach(other => component.add(other));
  }
  return [...component].map(cell => ({
    ...cell,
    activation: cell.activation - threshold + Number.EPSILON,
  }));
}

function calculateCentroid(cells: Cell[], axis: 'column' | 'row'): number {
  const moment = calculateSum(cells.map(cell => cell[axis] * cell.activation));
  return (
    moment / calculateSum(cells.map(cell => cell.activation)) + CELL_CENTER
  );
}

function calculateCropStart(
  center: number,
  side: number,
  extent: number,
): number {
  return Math.round(Math.min(Math.max(center - side / 2, 0), extent - side));
}

/** Returns a square inside `view`, the region of the photo that `activationMap` covers. */
export function locateAnimal(
  activationMap: ActivationMap,
  view: ImageRegion,
): ImageRegion {
  const cells = findPeakComponent(blurCells(listCells(activationMap)));
  const cellWidth = view.width / activationMap.columnCount;
  const cellHeight = view.height / activationMap.rowCount;
  const area = cells.length * cellWidth * cellHeight;
  const side = Math.min(
    Math.ceil(CROP_MARGIN * Math.sqrt(area)),
    view.width,
    view.height,
  );
  const centerX = calculateCentroid(cells, 'column') * cellWidth;
  const centerY = calculateCentroid(cells, 'row') * cellHeight;
  return {
    left: view.left + calculateCropStart(centerX, side, view.width),
    top: view.top + calculateCropStart(centerY, side, view.height),
    width: side,
    height: side,
  };
}
