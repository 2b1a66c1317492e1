import { getResolvedPDFJS } from 'unpdf';
import type { PDFPageProxy } from 'unpdf/pdfjs';

type Glyph = { unicode: string } | number;

// PDF.js calls this method to list a page's operators, and Node 20 lacks it.
if (!('transferToFixedLength' in ArrayBuffer.prototype)) {
  Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
    value(this: ArrayBuffer, length?: number): ArrayBuffer {
      return this.slice(0, length);
    },
  });
}

/** Returns the characters that the page draws, with none of the spaces that PDF.js infers. */
export async function readGlyphText(page: PDFPageProxy): Promise<string> {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray: operators, argsArray: operands } = await page.getOperatorList();
  return operators
    .flatMap((operator, index) =>
      operator === OPS.showText ? (operands[index] as [Glyph[]])[0] : [],
    )
    .map((glyph) => (typeof glyph === 'number' ? '' : glyph.unicode))
    .join('');
}

/** PDF.js reads a letter-spaced "LÉA ROUX" as "L É A R O U X". `glyphText` has the real space. */
export function restoreWordSpaces(text: string, glyphText: string): string {
  const patterns = Array.from(text.replaceAll(' ', '')).map((character) =>
    character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'),
  );
  return new RegExp(patterns.join(' ?'), 'u').exec(glyphText)?.[0] ?? text;
}
