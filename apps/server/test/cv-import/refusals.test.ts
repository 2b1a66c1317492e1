import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { IMPORT_LIMITS } from '../../src/features/cv-import/limits';
import { parseDocument } from '../../src/features/cv-import/parse-document';
import { createImage } from '../support/photos';
import { buildDocx, buildParagraphs, buildPdf } from './build-documents';

const OLE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const jpeg = await createImage().jpeg().toBuffer();

function buildDocxWithFalseSize() {
  const docx = buildDocx(' '.repeat(IMPORT_LIMITS.unpackedBytes));
  const localSizeOffset = 22;
  const centralSizeOffset = docx.indexOf('PK\x01\x02') + 24;
  docx.writeUInt32LE(100, localSizeOffset);
  docx.writeUInt32LE(100, centralSizeOffset);
  return docx;
}

test.each([
  ['a photo', 'unsupported_document', jpeg],
  ['a Word 97 file', 'unsupported_document', OLE_SIGNATURE],
  ['an RTF file', 'unsupported_document', Buffer.from('{\\rtf1 Bonjour}')],
  [
    'an OpenDocument file',
    'unsupported_document',
    Buffer.from(zipSync({ 'content.xml': Buffer.from('<a/>') })),
  ],
  ['JSON of another kind', 'unsupported_document', Buffer.from('{"total": 3}')],
  ['text that is not UTF-8', 'unsupported_document', Buffer.from('Inès Roux', 'latin1')],
  ['a scanned PDF', 'scanned_document', buildPdf((pdf) => pdf.image(jpeg))],
  [
    'a scan with a watermark',
    'scanned_document',
    buildPdf((pdf) => pdf.image(jpeg).text('Scanned with an app')),
  ],
  [
    'a locked PDF',
    'encrypted_document',
    buildPdf((pdf) => pdf.text('Inès'), { userPassword: 'secret' }),
  ],
  [
    'a locked DOCX',
    'encrypted_document',
    Buffer.concat([OLE_SIGNATURE, Buffer.from('EncryptedPackage', 'utf16le')]),
  ],
  ['a damaged PDF', 'unreadable_document', Buffer.from('%PDF-1.7\n1 0 obj')],
  ['a truncated DOCX', 'unreadable_document', buildDocx(buildParagraphs('Inès')).subarray(0, 100)],
  ['blank text', 'empty_document', Buffer.from(' \r\n\t')],
  ['a blank PDF', 'empty_document', buildPdf(() => {})],
  ['a blank DOCX', 'empty_document', buildDocx('')],
  [
    'text over the character limit',
    'document_too_large',
    Buffer.from('Serveuse\n'.repeat(IMPORT_LIMITS.characterCount / 4)),
  ],
  ['a DOCX that unpacks to more than it declares', 'document_too_large', buildDocxWithFalseSize()],
  [
    'a PDF over the page limit',
    'document_too_large',
    buildPdf((pdf) => {
      for (let index = 0; index < IMPORT_LIMITS.pageCount; index++) pdf.addPage();
    }),
  ],
])('%s is refused as %s', async (_name, code, document) => {
  await expect(parseDocument(await document)).rejects.toMatchObject({ code });
});

test('a PDF that restricts only editing is read', async () => {
  const pdf = await buildPdf((document) => document.text('Inès Roux'), { ownerPassword: 'secret' });
  expect((await parseDocument(pdf)).first_name).toBe('Inès');
});
