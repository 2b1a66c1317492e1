import { buffer } from 'node:stream/consumers';
import { formatJobPeriod } from '@onhand/core/cv/labels';
import { PRODUCT_NAME } from '@onhand/core/product';
import PDFDocument from 'pdfkit';
import type { ExportedCv } from '../exported-cv';
import { drawAvailability } from './availability';
import { drawEntries } from './entries';
import { drawHeader } from './header';
import { drawHeading } from './heading';
import { LABELS } from './labels';
import { drawSkills } from './skills';
import { CONTENT_WIDTH, PAGE, TEXT_STYLES } from './theme';
import { drawLine, drawParagraph, type Pdf } from './typesetting';

const CONTENT_BOX = { x: PAGE.margin, width: CONTENT_WIDTH };
const FOOTER_BOX = { ...CONTENT_BOX, baseline: PAGE.height - 30 };

export async function renderCvPdf({
  photo,
  ...exportedCv
}: ExportedCv & { photo: Buffer | null }): Promise<Buffer> {
  const { cv, locale } = exportedCv;
  const labels = LABELS[locale];
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: { top: PAGE.margin, left: PAGE.margin, right: PAGE.margin, bottom: PAGE.bottomMargin },
    bufferPages: true,
    lang: locale,
    displayTitle: true,
    info: { Title: `CV ${cv.first_name}`.trim(), Creator: PRODUCT_NAME },
  });

  await drawHeader(pdf, exportedCv, photo);
  if (cv.motivation) {
    drawHeading(pdf, labels.motivation, TEXT_STYLES.body.size);
    drawParagraph(pdf, cv.motivation, TEXT_STYLES.body, CONTENT_BOX);
  }
  drawAvailability(pdf, exportedCv);
  drawSkills(pdf, exportedCv);
  drawEntries(
    pdf,
    labels.experiences,
    cv.experiences.map((job) => ({
      ...job,
      organization: job.employer,
      period: formatJobPeriod(job, locale),
    })),
  );
  drawEntries(
    pdf,
    labels.education,
    cv.education.map(({ title, school, year }) => ({
      title,
      organization: school,
      period: String(year),
      description: '',
    })),
  );
  drawFooters(pdf, cv.first_name);
  pdf.end();
  return buffer(pdf);
}

function drawFooters(pdf: Pdf, firstName: string): void {
  const { count: pageCount } = pdf.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    drawLine(
      pdf,
      [firstName, PRODUCT_NAME].filter(Boolean).join(' · '),
      TEXT_STYLES.caption,
      FOOTER_BOX,
    );
    drawLine(pdf, `${pageIndex + 1} / ${pageCount}`, TEXT_STYLES.caption, {
      ...FOOTER_BOX,
      align: 'right',
    });
  }
}
