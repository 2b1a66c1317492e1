import { COLORS, CONTENT_RIGHT, CONTENT_WIDTH, PAGE, TEXT_STYLES } from './theme';
import { drawLine, measureLineWidth, type Pdf, reserveHeight } from './typesetting';

const SECTION_GAP = 16;
const HEADING_HEIGHT = 24;

/** `firstBlockHeight` keeps the heading on the same page as the start of its section. */
export function drawHeading(pdf: Pdf, text: string, firstBlockHeight: number): void {
  pdf.y += SECTION_GAP;
  reserveHeight(pdf, HEADING_HEIGHT + firstBlockHeight);
  drawLine(pdf, text, TEXT_STYLES.heading, {
    x: PAGE.margin,
    width: CONTENT_WIDTH,
    baseline: pdf.y + 13,
  });
  const ruleLeft = PAGE.margin + measureLineWidth(pdf, text, TEXT_STYLES.heading) + 10;
  pdf
    .moveTo(ruleLeft, pdf.y + 9)
    .lineTo(CONTENT_RIGHT, pdf.y + 9)
    .stroke(COLORS.line);
  pdf.y += HEADING_HEIGHT;
}
