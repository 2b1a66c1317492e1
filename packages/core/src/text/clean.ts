/** Zero-width and direction marks, which pasting often adds. Joiners stay: emoji need them. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

export function cleanMultilineText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

export function cleanLine(text: string): string {
  return cleanMultilineText(text).replace(/\s+/g, ' ');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
