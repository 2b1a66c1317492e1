import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PRODUCT_NAME } from '@onhand/core/product';

import { COLORS } from '../../src/ui/tokens';

export const MANIFEST_FILE_NAME = 'manifest.json';

const MANIFEST = {
  id: '/',
  name: PRODUCT_NAME,
  start_url: '/',
  display: 'standalone',
  background_color: COLORS.light.background,
  theme_color: COLORS.light.background,
  icons: [192, 512].map((size) => ({
    src: `/icons/icon-${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
};

export function writeManifest(outputDirectory: string): Promise<void> {
  return writeFile(path.join(outputDirectory, MANIFEST_FILE_NAME), JSON.stringify(MANIFEST));
}
