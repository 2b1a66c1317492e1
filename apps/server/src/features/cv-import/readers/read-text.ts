import { isUtf8 } from 'node:buffer';
import { ApiError } from '../../../lib/api-error';
import { createLine, type Line, removeBlankLines } from '../line';

/** RTF, HTML, XML and binary files can be valid UTF-8 too. */
const NON_TEXT_CONTENT = /^\s*(?:\{\\rtf|<[!?a-z])|\0/i;
const MARKDOWN_MARKS = /^#+ |\*\*/g;

export function decodeText(bytes: Buffer): string {
  const text = new TextDecoder().decode(bytes);
  if (!isUtf8(bytes) || NON_TEXT_CONTENT.test(text)) throw new ApiError('unsupported_document');
  return text;
}

export function readText(text: string): Line[] {
  const rows = text.split(/\r\n|[\r\n]/);
  return removeBlankLines(rows.map((row) => createLine(row.replace(MARKDOWN_MARKS, ''))));
}
