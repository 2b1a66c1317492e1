import { drawHeading } from './heading';
import { COLORS, CONTENT_RIGHT, PAGE, TEXT_STYLES } from './theme';
import {
  drawLine,
  drawParagraph,
  measureLineWidth,
  measureParagraphHeight,
  type Pdf,
  reserveHeight,
} from './typesetting';

/** A job or a diploma. */
interface Entry {
  title: string;
  organization: string;
  period: string;
  description: string;
}

const TEXT_LEFT = PAGE.margin + 16;
const TEXT_BOX = { x: TEXT_LEFT, width: CONTENT_RIGHT - TEXT_LEFT };
const ENTRY_HEADER_HEIGHT = 31;
const ENTRY_GAP = 9;
const PERIOD_GAP = 20;
const DOT_RADIUS = 3;

export function drawEntries(pdf: Pdf, heading: string, entries: Entry[]): void {
  entries.forEach((entry, index) => {
    const height =
      ENTRY_HEADER_HEIGHT +
      measureParagraphHeight(pdf, entry.description, TEXT_STYLES.body, TEXT_BOX.width);
    if (index === 0) {
      drawHeading(pdf, heading, height);
    } else {
      pdf.y += ENTRY_GAP;
      reserveHeight(pdf, height);
    }
    drawEntry(pdf, entry);
  });
}

function drawEntry(pdf: Pdf, { title, organization, period, description }: Entry): void {
  const baseline = pdf.y + 11;
  const titleWidth =
    TEXT_BOX.width - measureLineWidth(pdf, period, TEXT_STYLES.detail) - PERIOD_GAP;
  pdf.circle(PAGE.margin + DOT_RADIUS, baseline - 4, DOT_RADIUS).fill(COLORS.brand);
  drawLine(pdf, title, TEXT_STYLES.title, { x: TEXT_LEFT, width: titleWidth, baseline });
  drawLine(pdf, period, TEXT_STYLES.detail, { ...TEXT_BOX, baseline, align: 'right' });
  drawLine(pdf, organization, TEXT_STYLES.organization, { ...TEXT_BOX, baseline: baseline + 14.5 });
  pdf.y += ENTRY_HEADER_HEIGHT;
  drawParagraph(pdf, description, TEXT_STYLES.body, TEXT_BOX);
}
