import { createRequire } from 'node:module';
import { BASE_STYLES } from '../../../http/page-styles';
import { buildFontFaceRules, createAsset, FONTS, loadAsset } from '../../page-assets/page-assets';
import { INBOX_STYLES } from '../inbox/styles';
import { PATHS } from '../paths';
import { COMPONENT_STYLES, LAYOUT_STYLES } from './styles';

const require = createRequire(import.meta.url);

export const STYLESHEET = createAsset(
  'staff.css',
  'text/css; charset=utf-8',
  [
    buildFontFaceRules(PATHS.assets),
    BASE_STYLES,
    LAYOUT_STYLES,
    COMPONENT_STYLES,
    INBOX_STYLES,
  ].join('\n'),
);

export const SCRIPTS = [
  require.resolve('htmx.org/dist/htmx.min.js'),
  require.resolve('htmx.org/dist/ext/hx-ws.min.js'),
].map((filePath) => loadAsset(filePath, 'text/javascript; charset=utf-8'));

export const STAFF_ASSETS = [STYLESHEET, ...SCRIPTS, ...FONTS];
