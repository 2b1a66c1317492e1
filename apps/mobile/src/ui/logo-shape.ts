/** SVG attributes of the logo. Run `npm run generate:icons` after changing them. */
export const LOGO_TRACK = { width: 38, height: 22, rx: 11 };
export const LOGO_THUMB = { cx: 27, cy: 11, r: 7.5 };
