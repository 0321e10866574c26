/** Rasterizes the first page of a PDF with pdf.js and measures the area that one color covers. */
import { createCanvas } from '@napi-rs/canvas';

const PIXELS_PER_MM = 6;
const MM_PER_PDF_POINT = 25.4 / 72;
const BYTES_PER_PIXEL = 4;

export async function rasterizeFirstPage(bytes: Buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({
    scale: PIXELS_PER_MM * MM_PER_PDF_POINT,
  });
  const canvas = createCanvas(
    Math.round(viewport.width),
    Math.round(viewport.height),
  );
  await page.render({ canvas: canvas as never, viewport }).promise;
  await pdf.destroy();
  return {
    pixels: Buffer.from(canvas.data()),
    columnCount: canvas.width,
    sizeMm: [canvas.width, canvas.height].map(pixelCount =>
      Math.round(pixelCount / PIXELS_PER_MM),
    ),
  };
}

export type RasterizedPage = Awaited<ReturnType<typeof rasterizeFirstPage>>;

function calculateExtentMm(indexes: Set<number>) {
  return (Math.max(...indexes) - Math.min(...indexes) + 1) / PIXELS_PER_MM;
}

/** Returns the size of the bounding box of every pixel whose color is `hexColor`. */
export function measureColor(
  { pixels, columnCount }: RasterizedPage,
  hexColor: string,
) {
  const rgb = parseInt(hexColor.slice(1), 16);
  const columnIndexes = new Set<number>();
  const rowIndexes = new Set<number>();
  for (
    let pixelIndex = 0;
    pixelIndex < pixels.length / BYTES_PER_PIXEL;
    pixelIndex += 1
  ) {
    if (pixels.readUIntBE(pixelIndex * BYTES_PER_PIXEL, 3) === rgb) {
      columnIndexes.add(pixelIndex % columnCount);
      rowIndexes.add(Math.floor(pixelIndex / columnCount));
    }
  }
  return {
    widthMm: calculateExtentMm(columnIndexes),
    heightMm: calculateExtentMm(rowIndexes),
  };
}
