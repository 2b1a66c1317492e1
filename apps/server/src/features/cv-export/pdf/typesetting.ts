import { getFontFeatures, getFontPath, toPrintableText } from './fonts';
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
const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

/** Selects the font, size and color for `text`, and returns the text to print. */
function applyStyle(pdf: Pdf, text: string, { weight, size, color }: TextStyle): string {
  const printableText = toPrintableText(text);
  pdf.font(getFontPath(printableText, weight)).fontSize(size).fillColor(color);
  return printableText;
}

export function measureLineWidth(pdf: Pdf, text: string, style: TextStyle): number {
  return pdf.widthOfString(applyStyle(pdf, text, style));
}

/** Draws `text` on one line, in a smaller size if it is wider than `box`. `pdf.y` is unchanged. */
export function drawLine(pdf: Pdf, text: string, style: TextStyle, box: LineBox): void {
  const { y } = pdf;
  const printableText = applyStyle(pdf, text, style);
  const textWidth = pdf.widthOfString(printableText);
  if (textWidth > box.width) pdf.fontSize((style.size * box.width) / textWidth);
  const x = box.x + Math.max(0, box.width - textWidth) * ALIGNMENT_RATIOS[box.align ?? 'left'];
  pdf.text(printableText, x, box.baseline, {
    lineBreak: false,
    baseline: 'alphabetic',
    features: getFontFeatures(text),
  });
  pdf.y = y;
}

export function measureParagraphHeight(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  width: number,
): number {
  return pdf.heightOfString(applyStyle(pdf, text, style), { width, lineGap: LINE_GAP });
}

/** Draws wrapped `text` at `pdf.y`, which moves below it, onto further pages if needed. */
export function drawParagraph(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  { x, width }: TextBox,
): void {
  pdf.text(applyStyle(pdf, text, style), x, pdf.y, {
    width,
    lineGap: LINE_GAP,
    features: getFontFeatures(text),
  });
}

/** Starts a page unless `height` fits on this one. A very tall block flows across pages instead. */
export function reserveHeight(pdf: Pdf, height: number): void {
  if (pdf.y + Math.min(height, pdf.page.height / 4) > pdf.page.maxY()) pdf.addPage();
}
