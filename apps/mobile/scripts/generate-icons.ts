import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { LOGO_THUMB, LOGO_TRACK } from '../src/ui/logo-shape';
import { COLORS } from '../src/ui/tokens';

interface IconOptions {
  size: number;
  /** The logo's width, as a fraction of `size`. */
  logoScale: number;
  logoColor: string;
  /** Transparent if omitted. */
  backgroundColor?: string;
  cornerRadius?: number;
}

const APP_ICON = {
  logoScale: 0.68,
  logoColor: COLORS.light['on-hero'],
  backgroundColor: COLORS.light.hero,
};

const ICONS_BY_PATH: Record<string, IconOptions> = {
  'assets/icon.png': { ...APP_ICON, size: 1024 },
  // Android's launchers show the central two thirds. As the monochrome icon, only its alpha is used.
  'assets/adaptive-icon.png': { size: 1024, logoScale: 0.45, logoColor: APP_ICON.logoColor },
  'assets/notification-icon.png': { size: 96, logoScale: 0.92, logoColor: 'white' },
  // Android clips a splash image to a circle.
  'assets/splash-light.png': { size: 1024, logoScale: 0.9, logoColor: COLORS.light.brand },
  'assets/splash-dark.png': { size: 1024, logoScale: 0.9, logoColor: COLORS.dark.brand },
  'assets/favicon.png': { ...APP_ICON, size: 48, logoScale: 0.8, cornerRadius: 10 },
  'public/icons/icon-192.png': { ...APP_ICON, size: 192 },
  'public/icons/icon-512.png': { ...APP_ICON, size: 512 },
};

function drawIcon(options: IconOptions): string {
  const { size, logoScale, logoColor, backgroundColor = 'none', cornerRadius = 0 } = options;
  const { width, height, rx } = LOGO_TRACK;
  const { cx, cy, r } = LOGO_THUMB;
  const logoWidth = size * logoScale;
  // The thumb is a hole in the track, so that the logo also works in a single colour.
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${backgroundColor}" />
      <svg x="${(size - logoWidth) / 2}" width="${logoWidth}" viewBox="0 0 ${width} ${height}">
        <mask id="thumb">
          <rect width="${width}" height="${height}" fill="white" />
          <circle cx="${cx}" cy="${cy}" r="${r}" fill="black" />
        </mask>
        <rect width="${width}" height="${height}" rx="${rx}" fill="${logoColor}" mask="url(#thumb)" />
      </svg>
    </svg>`;
}

function renderIcon(options: IconOptions): Promise<Buffer> {
  const image = sharp(Buffer.from(drawIcon(options)));
  // The App Store refuses an icon that has an alpha channel.
  if (options.backgroundColor && !options.cornerRadius) image.removeAlpha();
  return image.png({ compressionLevel: 9 }).toBuffer();
}

async function generateIcons(): Promise<void> {
  for (const [filePath, options] of Object.entries(ICONS_BY_PATH)) {
    await writeFile(filePath, await renderIcon(options));
  }
}

void generateIcons();
