import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';

const require = createRequire(import.meta.url);

const FONT_PATHS_BY_WEIGHT = {
  400: require.resolve('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf'),
  600: require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
  800: require.resolve('@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf'),
};

/** A static file of a server-rendered page. */
interface Asset {
  /** Starts with a hash of the content, so browsers can cache it indefinitely. */
  fileName: string;
  contentType: string;
  content: Buffer | string;
}

export function createAsset(
  baseName: string,
  contentType: string,
  content: Asset['content'],
): Asset {
  const contentHash = createHash('sha256').update(content).digest('hex').slice(0, 16);
  return { fileName: `${contentHash}-${baseName}`, contentType, content };
}

export function loadAsset(filePath: string, contentType: string): Asset {
  return createAsset(path.basename(filePath), contentType, readFileSync(filePath));
}

export const FONTS = Object.entries(FONT_PATHS_BY_WEIGHT).map(([weight, filePath]) => ({
  weight,
  ...loadAsset(filePath, 'font/ttf'),
}));

export function buildFontFaceRules(urlPrefix: string): string {
  return FONTS.map(
    ({ weight, fileName }) =>
      `@font-face { font-family: Figtree; font-weight: ${weight}; font-display: swap; src: url(${urlPrefix}/${fileName}); }`,
  ).join('\n');
}

export function registerAssetRoutes(
  app: FastifyInstance,
  urlPrefix: string,
  assets: Asset[],
): void {
  for (const { fileName, contentType, content } of assets) {
    app.get(`${urlPrefix}/${fileName}`, (_request, reply) =>
      reply.type(contentType).header('cache-control', 'max-age=31536000, immutable').send(content),
    );
  }
}
