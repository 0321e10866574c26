/** Tests the packing of blocks onto pages. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import type { Box, DrawingSize } from '../../../src/types/drawing';
import { packPages } from '../pocketGuide/packPages';

const LAYOUT = { content: { width: 214, height: 300 }, columnWidth: 100 };

const sizesArbitrary = fc.array(
  fc.record({
    width: fc.constantFrom(LAYOUT.columnWidth, LAYOUT.content.width),
    height: fc.integer({ min: 1, max: LAYOUT.content.height }),
  }),
);

/** Returns the boxes that are drawn on each page. */
function drawPages(sizes: DrawingSize[]) {
  const pages: Box[][] = [];
  const blocks = sizes.map(size => ({
    ...size,
    drawAt: (x: number, y: number) => pages.at(-1)!.push({ ...size, x, y }),
  }));
  for (const page of packPages(blocks, LAYOUT)) {
    pages.push([]);
    page.drawAt(0, 0);
  }
  return pages;
}

function assertPackingProperty(
  isValid: (pages: Box[][], sizes: DrawingSize[]) => boolean,
) {
  fc.assert(
    fc.property(sizesArbitrary, sizes => isValid(drawPages(sizes), sizes)),
    { seed: 1 },
  );
}

function isBefore(first: Box, second: Box) {
  return (
    first.x + first.width <= second.x || first.y + first.height <= second.y
  );
}

it('draws every block once', () => {
  assertPackingProperty((pages, sizes) => pages.flat().length === sizes.length);
});

it('keeps every block inside the content area', () => {
  assertPackingProperty(pages =>
    pages
      .flat()
      .every(
        box =>
          box.x + box.width <= LAYOUT.content.width &&
          box.y + box.height <= LAYOUT.content.height,
      ),
  );
});

it('never overlaps two blocks', () => {
  assertPackingProperty(pages =>
    pages.every(boxes =>
      boxes.every(first =>
        boxes.every(
          second =>
            first === second ||
            isBefore(first, second) ||
            isBefore(second, first),
        ),
      ),
    ),
  );
});

it('fills a gap on an earlier page with a later block', () => {
  const sizes = [200, 200, 50].map(height => ({
    width: LAYOUT.content.width,
    height,
  }));
  assert.deepEqual(
    drawPages(sizes).map(boxes => boxes.map(({ height }) => height)),
    [[200, 50], [200]],
  );
});

it('rejects a block that is taller than the page', () => {
  assert.throws(
    () => drawPages([{ width: 100, height: 301 }]),
    /block.height must be at most 300, received 301/,
  );
});
