import type { CvDraft } from '@onhand/core/contract/cv-document';
import { PRODUCT_NAME } from '@onhand/core/product';
import { ApiError } from '../../lib/api-error';
import { IMPORT_LIMITS } from './limits';
import type { Line } from './line';
import { readDocx } from './readers/read-docx';
import { readJsonResume } from './readers/read-json-resume';
import { readPdf } from './readers/read-pdf';
import { decodeText, readText } from './readers/read-text';
import { buildDraft, type CvFields } from './stages/build-draft';
import { extractExportedFields } from './stages/extract-exported-fields';
import { extractFields } from './stages/extract-fields';

/** A PDF's header may follow other bytes. */
const PDF_HEADER_SEARCH_BYTES = 1024;
/** Word stores a password-protected DOCX in an OLE container, as a stream of this name. */
const ENCRYPTED_DOCX_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');
/** A Markdown code fence or a comment line, which pasted JSON often comes with. */
const PASTE_WRAPPER_LINE = /(?<=^|[\r\n])(?:```|\/\/).*/g;
const JSON_START = /^\s*(\{|\[\s*[[\]{"\d])/;

export async function parseDocument(bytes: Buffer): Promise<CvDraft> {
  return buildDraft(await readFields(bytes));
}

async function readFields(bytes: Buffer): Promise<CvFields> {
  const header = bytes.toString('latin1', 0, PDF_HEADER_SEARCH_BYTES);
  if (header.startsWith('PK\x03\x04')) return parseLines(await readDocx(bytes));
  if (header.includes('%PDF-') && !JSON_START.test(header)) {
    const { lines, creator } = await readPdf(bytes);
    const fields = parseLines(lines);
    return creator === PRODUCT_NAME ? { ...fields, ...extractExportedFields(lines) } : fields;
  }
  if (bytes.includes(ENCRYPTED_DOCX_STREAM_NAME)) throw new ApiError('encrypted_document');
  const text = decodeText(bytes).replace(PASTE_WRAPPER_LINE, '');
  return JSON_START.test(text) ? readJsonResume(text) : parseLines(readText(text));
}

function parseLines(lines: Line[]): CvFields {
  const characterCount = lines.reduce((sum, line) => sum + line.text.length, 0);
  if (characterCount === 0) throw new ApiError('empty_document');
  if (characterCount > IMPORT_LIMITS.characterCount) throw new ApiError('document_too_large');
  return extractFields(lines);
}
