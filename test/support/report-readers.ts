import { parse } from 'csv-parse/sync';

/** pdf2json measures positions in units of 16 points, from a quarter unit inside the page. */
const toPoints = (position) => (position + 0.25) * 16;

/** Returns one object a row, keyed by header. */
export function readCsv(bytes) {
  return parse(Buffer.from(bytes), { bom: true, columns: true });
}

/** pdf2json shares no code with the writer. Whitespace in `text` is collapsed. */
export async function readPdf(bytes) {
  // pdf2json reads this variable when it is imported.
  process.env.PDF2JSON_DISABLE_LOGS = '1';
  const { default: PdfParser } = await import('pdf2json');
  const parser = new PdfParser();
  const { Pages } = await new Promise((resolve, reject) => {
    parser.on('pdfParser_dataReady', resolve).on('pdfParser_dataError', reject);
    parser.parseBuffer(Buffer.from(bytes));
  });
  const pages = Pages.map(({ Texts }) => {
    const words = Texts.map(({ x, y, w, R }) => ({
      text: R[0].T,
      right: toPoints(x) + w,
      y: toPoints(y),
    }));
    return {
      words,
      text: words
        .map(({ text }) => text)
        .join(' ')
        .replace(/\s+/g, ' '),
    };
  });
  return { pages, text: pages.map(({ text }) => text).join('\n') };
}
