import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { BASE_STYLES } from '../../../http/page-styles';
import { INBOX_STYLES } from '../inbox/styles';
import { PATHS } from '../paths';
import { COMPONENT_STYLES, LAYOUT_STYLES } from './styles';

const FONT_VARIANTS = { 400: '400Regular', 600: '600SemiBold', 800: '800ExtraBold' };

interface Asset {
  /** Holds a hash of the content, so browsers can cache it for good. */
  url: string;
  contentType: string;
  content: Buffer | string;
}

function createAsset(fileName: string, contentType: string, content: Asset['content']): Asset {
  const contentHash = createHash('sha256').update(content).digest('hex').slice(0, 16);
  return { url: `${PATHS.assets}/${contentHash}-${fileName}`, contentType, content };
}

function loadPackageAsset(specifier: string, contentType: string): Asset {
  const filePath = createRequire(import.meta.url).resolve(specifier);
  return createAsset(path.basename(filePath), contentType, readFileSync(filePath));
}

const FONTS = Object.entries(FONT_VARIANTS).map(([weight, variant]) => ({
  weight,
  ...loadPackageAsset(`@expo-google-fonts/figtree/${variant}/Figtree_${variant}.ttf`, 'font/ttf'),
}));

const FONT_FACES = FONTS.map(
  ({ weight, url }) =>
    `@font-face { font-family: Figtree; font-weight: ${weight}; font-display: swap; src: url(${url}); }`,
);

export const STYLESHEET = createAsset(
  'staff.css',
  'text/css; charset=utf-8',
  [...FONT_FACES, BASE_STYLES, LAYOUT_STYLES, COMPONENT_STYLES, INBOX_STYLES].join('\n'),
);

export const SCRIPTS = ['htmx.org/dist/htmx.min.js', 'htmx.org/dist/ext/hx-ws.min.js'].map(
  (specifier) => loadPackageAsset(specifier, 'text/javascript; charset=utf-8'),
);

export function registerAssetRoutes(app: FastifyInstance): void {
  for (const { url, contentType, content } of [STYLESHEET, ...SCRIPTS, ...FONTS]) {
    app.get(url, (_request, reply) =>
      reply.type(contentType).header('cache-control', 'max-age=31536000, immutable').send(content),
    );
  }
}
