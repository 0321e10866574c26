/** Reads a rendered PDF back with pdf.js. */
export async function readPdf(bytes: Buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const firstPage = await pdf.getPage(1);
  const { items } = await firstPage.getTextContent();
  const annotations = await firstPage.getAnnotations();
  await pdf.destroy();
  return {
    pageCount: pdf.numPages,
    text: items
      .map(item => ('str' in item ? item.str : ''))
      .join(' ')
      .replace(/\s+/g, ' '),
    linkUrls: annotations.map(annotation => annotation.url as string),
  };
}
