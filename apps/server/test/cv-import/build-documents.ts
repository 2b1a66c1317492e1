import { buffer } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import PDFDocument from 'pdfkit';

type Pdf = PDFKit.PDFDocument;

export function buildPdf(draw: (pdf: Pdf) => void, options: PDFKit.PDFDocumentOptions = {}) {
  const pdf = new PDFDocument({ size: 'A4', margin: 30, ...options });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

const STYLES_BY_PREFIX = {
  '# ': { font: 'Helvetica-Bold', size: 22 },
  '## ': { font: 'Helvetica-Bold', size: 13 },
  '**': { font: 'Helvetica-Bold', size: 10 },
  _: { font: 'Helvetica-Oblique', size: 10 },
  '': { font: 'Helvetica', size: 10 },
};

function parseMarkup(markup: string) {
  const [prefix, style] = Object.entries(STYLES_BY_PREFIX).find(([key]) => markup.startsWith(key))!;
  return { ...style, text: markup.slice(prefix.length) };
}

interface Column {
  /** The left edge of each cell, then the column's right edge. */
  edges: number[];
  top?: number;
  headingSpacing?: number;
}

/** Draws one row per line of `markup`. "¦" separates cells, and a prefix sets a cell's style. */
export function drawColumn(
  pdf: Pdf,
  { edges, top = 40, headingSpacing = 0 }: Column,
  markup: string,
) {
  pdf.y = top;
  for (const row of markup.split('\n')) {
    const rowTop = pdf.y;
    const bottoms = row.split('¦').map((cell, index) => {
      const { font, size, text } = parseMarkup(cell.trim());
      const options = {
        width: edges[index + 1] - edges[index] - 14,
        characterSpacing: size > 10 ? headingSpacing : 0,
      };
      return pdf
        .font(font)
        .fontSize(size)
        .text(text || ' ', edges[index], rowTop, options).y;
    });
    pdf.y = Math.max(...bottoms) + 2;
  }
}

const WORD_NAMESPACE = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';

export function buildDocx(bodyXml: string, headerXml = '') {
  return Buffer.from(
    zipSync({
      'word/document.xml': Buffer.from(
        `<w:document ${WORD_NAMESPACE}><w:body>${bodyXml}</w:body></w:document>`,
      ),
      'word/header1.xml': Buffer.from(`<w:hdr ${WORD_NAMESPACE}>${headerXml}</w:hdr>`),
    }),
  );
}

/** Takes the markup of `drawColumn`, with "¦" as a tab and "- " as a list item. */
export function buildParagraphs(markup: string) {
  return markup
    .split('\n')
    .map((row) => {
      const { font, size, text } = parseMarkup(row.trim());
      const listStyle = text.startsWith('- ') ? '<w:pPr><w:pStyle w:val="List"/></w:pPr>' : '';
      const runStyle = `<w:rPr>${font.endsWith('Bold') ? '<w:b/>' : ''}<w:sz w:val="${size * 2}"/></w:rPr>`;
      const content = text.replaceAll('&', '&amp;').replaceAll('¦', '</w:t><w:tab/><w:t>');
      return `<w:p>${listStyle}<w:r>${runStyle}<w:t>${content}</w:t></w:r></w:p>`;
    })
    .join('');
}

export function buildTable(rows: string[][]) {
  const buildCell = (markup: string) => `<w:tc>${buildParagraphs(markup)}</w:tc>`;
  return `<w:tbl>${rows.map((cells) => `<w:tr>${cells.map(buildCell).join('')}</w:tr>`).join('')}</w:tbl>`;
}
