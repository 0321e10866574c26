/** Renders PDFs with pdf.js. Its one worker starts on import and keeps running, so it also works offline. */
import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

const PIXELS_PER_POINT = 2;

GlobalWorkerOptions.workerSrc = workerUrl;
const worker = new PDFWorker();

/** The page's text becomes the canvas' accessible name. */
async function renderPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
  const { items } = await page.getTextContent();
  const pageText = items.map(item => ('str' in item ? item.str : '')).join(' ');
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.role = 'img';
  canvas.ariaLabel = `Page ${page.pageNumber}: ${pageText}`;
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

export async function renderPdfPages(blob: Blob): Promise<HTMLCanvasElement[]> {
  const loadingTask = getDocument({ data: await blob.arrayBuffer(), worker });
  try {
    const pdf = await loadingTask.promise;
    const canvases: HTMLCanvasElement[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      canvases.push(await renderPage(await pdf.getPage(pageNumber)));
    }
    return canvases;
  } finally {
    await loadingTask.destroy();
  }
}
