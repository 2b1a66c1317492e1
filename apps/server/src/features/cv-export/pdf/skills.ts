import { translateSkill } from '@onhand/core/catalog/skills';
import type { ExportedCv } from '../exported-cv';
import { splitIntoRuns } from './fonts';
import { drawHeading } from './heading';
import { LABELS } from './labels';
import { COLORS, CONTENT_RIGHT, PAGE, TEXT_STYLES } from './theme';
import { drawLine, measureLineWidth, type Pdf, reserveHeight } from './typesetting';

const CHIP_HEIGHT = 21;
const CHIP_PADDING = 9;
const CHIP_GAP = 4;

export function drawSkills(pdf: Pdf, { cv, locale }: ExportedCv): void {
  const labels = cv.skills
    .map((label) => translateSkill(label, locale))
    .filter((label) => splitIntoRuns(label).length > 0);
  if (labels.length === 0) return;
  drawHeading(pdf, LABELS[locale].skills, CHIP_HEIGHT);

  let x = PAGE.margin;
  for (const label of labels) {
    const width = measureLineWidth(pdf, label, TEXT_STYLES.chip) + 2 * CHIP_PADDING;
    if (x + width > CONTENT_RIGHT) {
      x = PAGE.margin;
      pdf.y += CHIP_HEIGHT + CHIP_GAP;
      reserveHeight(pdf, CHIP_HEIGHT);
    }
    pdf.roundedRect(x, pdf.y, width, CHIP_HEIGHT, CHIP_HEIGHT / 2).fill(COLORS.brandSoft);
    drawLine(pdf, label, TEXT_STYLES.chip, { x, width, baseline: pdf.y + 14, align: 'center' });
    x += width + CHIP_GAP;
  }
  pdf.y += CHIP_HEIGHT;
}
