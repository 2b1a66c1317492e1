import { formatGrossSalary, listSlotHours } from '@onhand/core/cv/labels';
import { WEEKDAYS } from '@onhand/core/cv/slots';
import { Info } from 'luxon';
import type { ExportedCv } from '../exported-cv';
import { drawHeading } from './heading';
import { LABELS } from './labels';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES } from './theme';
import { drawLine, type Pdf } from './typesetting';

const TILE_GAP = 4;
const TILE_WIDTH = (CONTENT_WIDTH - TILE_GAP * (WEEKDAYS.length - 1)) / WEEKDAYS.length;
const TILE_BASE_HEIGHT = 27;
const SLOT_HEIGHT = 12;
const TERMS_HEIGHT = 16;

export function drawAvailability(pdf: Pdf, exportedCv: ExportedCv): void {
  const { cv, locale } = exportedCv;
  const terms = listTerms(exportedCv);
  const timesByWeekday = WEEKDAYS.map((weekday) => listSlotHours(cv.slots, weekday));
  const rowCount = Math.max(...timesByWeekday.map((times) => times.length));
  const weekHeight = rowCount > 0 ? TILE_BASE_HEIGHT + rowCount * SLOT_HEIGHT : 0;
  if (rowCount === 0 && terms.length === 0) return;
  drawHeading(pdf, LABELS[locale].slots, weekHeight + TILE_GAP + TERMS_HEIGHT);

  if (rowCount > 0) {
    Info.weekdays('long', { locale }).forEach((name, weekday) =>
      drawDay(pdf, { weekday, name, times: timesByWeekday[weekday] ?? [], height: weekHeight }),
    );
    pdf.y += weekHeight + TILE_GAP;
  }
  if (terms.length > 0) {
    drawLine(pdf, terms.join(' · '), TEXT_STYLES.body, {
      x: PAGE.margin,
      width: CONTENT_WIDTH,
      baseline: pdf.y + 13,
    });
    pdf.y += TERMS_HEIGHT;
  }
}

function listTerms({ cv, locale }: ExportedCv): string[] {
  const labels = LABELS[locale];
  const terms: string[] = [];
  if (cv.contract_types.length > 0) {
    const contractNames = cv.contract_types.map((type) => labels.contractTypes[type]);
    terms.push(`${labels.contractsPrefix} ${contractNames.join(', ')}`);
  }
  if (cv.salary_amount !== null && cv.salary_period !== null) {
    const salary = formatGrossSalary(cv.salary_amount, cv.salary_period, locale);
    terms.push(`${labels.salaryPrefix} ${salary}`);
  }
  return terms;
}

function drawDay(
  pdf: Pdf,
  {
    weekday,
    name,
    times,
    height,
  }: { weekday: number; name: string; times: string[]; height: number },
): void {
  const isAvailable = times.length > 0;
  const box = {
    x: PAGE.margin + weekday * (TILE_WIDTH + TILE_GAP),
    width: TILE_WIDTH,
    align: 'center',
  } as const;
  pdf
    .roundedRect(box.x, pdf.y, TILE_WIDTH, height, 8)
    .fill(isAvailable ? COLORS.brandSoft : COLORS.background);

  const label = name.charAt(0).toUpperCase() + name.slice(1);
  drawLine(pdf, label, isAvailable ? TEXT_STYLES.chip : TEXT_STYLES.detail, {
    ...box,
    baseline: pdf.y + 16,
  });
  (isAvailable ? times : ['–']).forEach((text, index) =>
    drawLine(
      pdf,
      text,
      { ...TEXT_STYLES.caption, color: COLORS.ink },
      { ...box, baseline: pdf.y + 30 + index * SLOT_HEIGHT },
    ),
  );
}
