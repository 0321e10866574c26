/** Layout blocks that are measured before they are drawn, so a page can distribute its free space. */
import { max, sum } from 'd3-array';
import type { PdfDocument } from './renderPdf';

export interface PdfBlock {
  width: number;
  height: number;
  drawAt(x: number, y: number): void;
}

export interface PdfTextStyle extends PDFKit.Mixins.TextOptions {
  font: string;
  size: number;
  color: string;
}

export function createTextBlock(
  document: PdfDocument,
  text: string,
  width: number,
  { font, size, color, ...options }: PdfTextStyle,
): PdfBlock {
  const textHeight = document
    .font(font, size)
    .heightOfString(text, { ...options, width });
  return {
    width,
    height: Math.min(textHeight, options.height ?? Infinity),
    drawAt: (x, y) =>
      document
        .font(font, size)
        .fillColor(color)
        .text(text, x, y, { ...options, width }),
  };
}

/** Null blocks are skipped. */
export function createColumnBlock(
  optionalBlocks: readonly (PdfBlock | null)[],
  gap: number,
): PdfBlock {
  const blocks = optionalBlocks.filter(block => block !== null);
  return {
    width: max(blocks, block => block.width) ?? 0,
    height: Math.max(sum(blocks, block => block.height + gap) - gap, 0),
    drawAt(x, y) {
      let blockY = y;
      for (const block of blocks) {
        block.drawAt(x, blockY);
        blockY += block.height + gap;
      }
    },
  };
}

export function createRowBlock(
  blocks: readonly PdfBlock[],
  gap: number,
): PdfBlock {
  return {
    width: Math.max(sum(blocks, block => block.width + gap) - gap, 0),
    height: max(blocks, block => block.height) ?? 0,
    drawAt(x, y) {
      let blockX = x;
      for (const block of blocks) {
        block.drawAt(blockX, y);
        blockX += block.width + gap;
      }
    },
  };
}

export function createRuleBlock(
  document: PdfDocument,
  width: number,
  color: string,
): PdfBlock {
  const height = 0.5;
  return {
    width,
    height,
    drawAt: (x, y) => document.rect(x, y, width, height).fill(color),
  };
}
