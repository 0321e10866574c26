/** Tests that a footprint is drawn on a PDF page at true size. */
import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import PDFDocument from 'pdfkit';
import { createFootDrawing } from '../../../src/domain/drawing/footDrawing';
import { drawFootprintOnPdf } from '../drawFootprintOnPdf';

describe('drawFootprintOnPdf', () => {
  it('scales 25.4 mm to 72 points', async () => {
    const unitSquare = createFootDrawing([
      { kind: 'pad', outline: '0,0! 1,0! 1,1! 0,1!' },
    ]);
    const document = new PDFDocument({ compress: false });

    drawFootprintOnPdf(document, unitSquare, {
      x: 0,
      y: 0,
      widthMm: 25.4,
      lengthMm: 50.8,
    });
    document.end();

    assert.match(await text(document), /^72 0 0 144 0 0 cm$/m);
  });
});
