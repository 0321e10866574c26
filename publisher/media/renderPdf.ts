/** Shared pdfkit setup: the app's fonts, metadata, and the same bytes for the same input. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { create as createFont } from 'fontkit';
import PDFDocument from 'pdfkit';
import { FONTS } from '../../src/theme/typography';

export type PdfDocument = InstanceType<typeof PDFDocument>;

interface PdfOptions extends PDFKit.PDFDocumentOptions {
  title: string;
}

const FONT_DIRECTORY = path.resolve(__dirname, '../../src/assets/fonts');
/** pdfkit defaults to the current time, which would change the content behind a key. */
const CREATION_DATE = new Date(0);

const fontsByName = new Map<string, unknown>();

/** pdfkit accepts a parsed font, though its typings do not. Parsing takes longer than drawing a page. */
function getFont(fontName: string): PDFKit.Mixins.PDFFontSource {
  if (!fontsByName.has(fontName)) {
    fontsByName.set(
      fontName,
      createFont(readFileSync(path.join(FONT_DIRECTORY, `${fontName}.ttf`))),
    );
  }
  return fontsByName.get(fontName) as PDFKit.Mixins.PDFFontSource;
}

/** `drawPages` selects a font with `document.font(FONTS.regular)`. Only used glyphs are embedded. */
export async function renderPdf(
  { title, ...options }: PdfOptions,
  drawPages: (document: PdfDocument) => void,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    lang: 'en-GB',
    pdfVersion: '1.5',
    displayTitle: true,
    ...options,
    info: {
      Title: title,
      Author: 'Pugmark',
      CreationDate: CREATION_DATE,
      ...options.info,
    },
  });
  for (const fontName of Object.values(FONTS)) {
    document.registerFont(fontName, getFont(fontName));
  }
  drawPages(document.font(FONTS.regular));
  document.end();
  return buffer(document);
}
