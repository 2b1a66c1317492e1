import { getFontFeatures, getFontPath, splitIntoRuns, toPrintableText } from './fonts';
import type { TextStyle } from './theme';

export type Pdf = PDFKit.PDFDocument;

interface TextBox {
  x: number;
  width: number;
}

interface LineBox extends TextBox {
  baseline: number;
  align?: 'left' | 'center' | 'right';
}

const LINE_GAP = 2.5;
/** In multiples of the font size. */
const RUN_GAP = 0.25;
const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

/** Selects the font, size and color for `printableText`, and returns it. */
function applyStyle(pdf: Pdf, printableText: string, { weight, size, color }: TextStyle): string {
  pdf.font(getFontPath(printableText, weight)).fontSize(size).fillColor(color);
  return printableText;
}

export function measureLineWidth(pdf: Pdf, text: string, style: TextStyle): number {
  const [firstWidth = 0, ...otherWidths] = splitIntoRuns(text).map((run) =>
    pdf.widthOfString(applyStyle(pdf, run, style)),
  );
  return otherWidths.reduce((sum, width) => sum + RUN_GAP * style.size + width, firstWidth);
}

/** Draws `text` on one line, in a smaller size if it is wider than `box`. `pdf.y` is unchanged. */
export function drawLine(pdf: Pdf, text: string, style: TextStyle, box: LineBox): void {
  const { y } = pdf;
  const textWidth = measureLineWidth(pdf, text, style);
  const size = style.size * Math.min(1, box.width / textWidth);
  let x = box.x + Math.max(0, box.width - textWidth) * ALIGNMENT_RATIOS[box.align ?? 'left'];
  for (const run of splitIntoRuns(text)) {
    pdf.text(applyStyle(pdf, run, { ...style, size }), x, box.baseline, {
      lineBreak: false,
      baseline: 'alphabetic',
      features: getFontFeatures(run),
    });
    x += pdf.widthOfString(run) + RUN_GAP * size;
  }
  pdf.y = y;
}

export function measureParagraphHeight(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  width: number,
): number {
  return pdf.heightOfString(applyStyle(pdf, toPrintableText(text), style), {
    width,
    lineGap: LINE_GAP,
  });
}

/** Draws wrapped `text` at `pdf.y`, which moves below it, onto further pages if needed. */
export function drawParagraph(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  { x, width }: TextBox,
): void {
  pdf.text(applyStyle(pdf, toPrintableText(text), style), x, pdf.y, {
    width,
    lineGap: LINE_GAP,
    features: getFontFeatures(text),
  });
}

/** Starts a page unless `height` fits on this one. A very tall block flows across pages instead. */
export function reserveHeight(pdf: Pdf, height: number): void {
  if (pdf.y + Math.min(height, pdf.page.height / 4) > pdf.page.maxY()) pdf.addPage();
}
