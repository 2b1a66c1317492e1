import { FONT_FILES } from './font-files';

export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_FILES).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
