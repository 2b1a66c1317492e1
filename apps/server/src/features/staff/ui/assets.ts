import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { BASE_STYLES } from '../../../http/page-styles';
import { INBOX_STYLES } from '../inbox/styles';
import { PATHS } from '../paths';
import { COMPONENT_STYLES, LAYOUT_STYLES } from './styles';

const require = createRequire(import.meta.url);

const FONT_PATHS_BY_WEIGHT = {
  400: require.resolve('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf'),
  600: require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
  800: require.resolve('@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf'),
};
const SCRIPT_PATHS = [
  require.resolve('htmx.org/dist/htmx.min.js'),
  require.resolve('htmx.org/dist/ext/hx-ws.min.js'),
];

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

function loadAsset(filePath: string, contentType: string): Asset {
  return createAsset(path.basename(filePath), contentType, readFileSync(filePath));
}

const FONTS = Object.entries(FONT_PATHS_BY_WEIGHT).map(([weight, filePath]) => ({
  weight,
  ...loadAsset(filePath, 'font/ttf'),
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

export const SCRIPTS = SCRIPT_PATHS.map((filePath) =>
  loadAsset(filePath, 'text/javascript; charset=utf-8'),
);

export function registerAssetRoutes(app: FastifyInstance): void {
  for (const { url, contentType, content } of [STYLESHEET, ...SCRIPTS, ...FONTS]) {
    app.get(url, (_request, reply) =>
      reply.type(contentType).header('cache-control', 'max-age=31536000, immutable').send(content),
    );
  }
}
