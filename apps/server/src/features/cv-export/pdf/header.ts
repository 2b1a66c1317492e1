import { getCityName } from '@onhand/core/catalog/cities';
import { formatPhone } from '@onhand/core/validation/phone';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { describeActivities, type ExportedCv, listCvCities } from '../exported-cv';
import { LABELS } from './labels';
import { COLORS, CONTENT_RIGHT, CONTENT_WIDTH, PAGE, TEXT_STYLES } from './theme';
import { drawLine, drawParagraph, measureParagraphHeight, type Pdf } from './typesetting';

const CARD_PADDING = 18;
const CARD_RADIUS = 20;
const TILE_RADIUS = 12;
const PHOTO_SIZE = 100;
/** Enough for 300 dots per inch. */
const PHOTO_PIXELS = 420;
const QR_TILE_SIZE = 86;
/** The white border that scanners need, in modules. */
const QR_QUIET_ZONE = 4;
const NAME_HEIGHT = 36;
const NAME_LABEL_HEIGHT = 10;
const DETAIL_GAP = 2;

/** Draws a card that extends into the margins, so that its content aligns with the sections. */
export async function drawHeader(
  pdf: Pdf,
  exportedCv: ExportedCv,
  photo: Buffer | null,
): Promise<void> {
  const { cv, locale } = exportedCv;
  const x = PAGE.margin + (photo ? PHOTO_SIZE + CARD_PADDING : 0);
  const width = CONTENT_RIGHT - QR_TILE_SIZE - CARD_PADDING - x;
  const details = [
    { text: describeActivities(exportedCv), style: TEXT_STYLES.headline },
    {
      text: listCvCities(cv)
        .map((city) => getCityName(city, locale))
        .join(' · '),
      style: TEXT_STYLES.body,
    },
    { text: cv.phone ? formatPhone(cv.phone) : '', style: TEXT_STYLES.title },
  ].filter(({ text }) => text !== '');
  // Without a label, the last word of "Mohamed Amine" reads as a surname.
  const hasNameLabel = cv.first_name.includes(' ');
  const labelHeight = hasNameLabel ? NAME_LABEL_HEIGHT : 0;
  const textHeight = details.reduce(
    (sum, { text, style }) => sum + DETAIL_GAP + measureParagraphHeight(pdf, text, style, width),
    labelHeight + NAME_HEIGHT,
  );
  const height = Math.max(PHOTO_SIZE, textHeight);

  const cardOrigin = PAGE.margin - CARD_PADDING;
  pdf
    .roundedRect(
      cardOrigin,
      cardOrigin,
      CONTENT_WIDTH + 2 * CARD_PADDING,
      height + 2 * CARD_PADDING,
      CARD_RADIUS,
    )
    .fill(COLORS.brandSoft);

  const nameTop = PAGE.margin + (height - textHeight) / 2 + labelHeight;
  if (hasNameLabel) {
    drawLine(pdf, LABELS[locale].identity, TEXT_STYLES.caption, {
      x,
      width,
      baseline: nameTop - 3,
    });
  }
  drawLine(pdf, cv.first_name, TEXT_STYLES.name, { x, width, baseline: nameTop + 27 });
  pdf.y = nameTop + NAME_HEIGHT;
  for (const { text, style } of details) {
    pdf.y += DETAIL_GAP;
    drawParagraph(pdf, text, style, { x, width });
  }

  const tileTop = PAGE.margin + (height - PHOTO_SIZE) / 2;
  if (photo) await drawPhoto(pdf, photo, tileTop);
  drawQrCode(pdf, exportedCv, tileTop);
  pdf.y = PAGE.margin + height + CARD_PADDING;
}

async function drawPhoto(pdf: Pdf, photo: Buffer, top: number): Promise<void> {
  // Photos are stored as WebP, which PDF does not support.
  const jpeg = await sharp(photo)
    .resize(PHOTO_PIXELS, PHOTO_PIXELS)
    .flatten({ background: COLORS.surface })
    .jpeg({ quality: 88 })
    .toBuffer();
  pdf.save().roundedRect(PAGE.margin, top, PHOTO_SIZE, PHOTO_SIZE, TILE_RADIUS).clip();
  pdf.image(jpeg, PAGE.margin, top, { width: PHOTO_SIZE }).restore();
}

function drawQrCode(pdf: Pdf, { cvUrl, locale }: ExportedCv, top: number): void {
  const left = CONTENT_RIGHT - QR_TILE_SIZE;
  pdf.roundedRect(left, top, QR_TILE_SIZE, QR_TILE_SIZE, TILE_RADIUS).fill(COLORS.surface);

  const { modules } = QRCode.create(cvUrl);
  const moduleSize = QR_TILE_SIZE / (modules.size + 2 * QR_QUIET_ZONE);
  pdf.save().translate(left, top).scale(moduleSize).translate(QR_QUIET_ZONE, QR_QUIET_ZONE);
  modules.data.forEach((isDark, index) => {
    if (isDark) pdf.rect(index % modules.size, Math.floor(index / modules.size), 1, 1);
  });
  pdf.fill(COLORS.ink).restore();

  pdf.link(left, top, QR_TILE_SIZE, QR_TILE_SIZE, cvUrl);
  drawLine(pdf, LABELS[locale].qrCaption, TEXT_STYLES.caption, {
    x: left,
    width: QR_TILE_SIZE,
    baseline: top + PHOTO_SIZE,
    align: 'center',
  });
}
