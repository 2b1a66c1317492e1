import { zipSync } from 'fflate';
import mammoth from 'mammoth';
import { ApiError } from '../../../lib/api-error';
import type { Line } from '../line';
import { type DocxElement, listDescendants, readBlocks } from './docx-lines';
import { unpackDocx } from './unpack-docx';

const BODY_PATH = /^word\/document\d*\.xml$/;
const PAGE_HEADER_PATH = /^word\/header\d*\.xml$/;

export async function readDocx(bytes: Buffer): Promise<Line[]> {
  const parts = unpackDocx(bytes);
  const bodyPath = [...parts.keys()].find((path) => BODY_PATH.test(path));
  if (!bodyPath) throw new ApiError('unsupported_document');

  const blocks: DocxElement[] = [];
  for (const [path, xml] of parts) {
    if (!PAGE_HEADER_PATH.test(path)) continue;
    blocks.push(...(await parseBody(new Map(parts).set(bodyPath, convertHeaderToBody(xml)))));
  }
  blocks.push(...(await parseBody(parts)));

  const lines = readBlocks(blocks);
  const hasImage = blocks.flatMap(listDescendants).some((element) => element.type === 'image');
  if (lines.length === 0 && hasImage) throw new ApiError('scanned_document');
  return lines;
}

/** mammoth reads only the body, and many templates put the name in the page header. */
function convertHeaderToBody(headerXml: Buffer): Buffer {
  const bodyXml = headerXml
    .toString()
    .replace(/<w:hdr\b([^>]*)\/>/, '<w:hdr$1></w:hdr>')
    .replace(/<w:hdr\b([^>]*)>/, '<w:document$1><w:body>')
    .replace('</w:hdr>', '</w:body></w:document>');
  return Buffer.from(bodyXml);
}

/** mammoth gets a new archive of the measured `parts`, so it inflates nothing itself. */
async function parseBody(parts: Map<string, Buffer>): Promise<DocxElement[]> {
  let blocks: DocxElement[] = [];
  await mammoth.convertToHtml(
    { buffer: Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 })) },
    {
      // The document tree has font sizes and tabs, which the HTML would lose.
      transformDocument(document: DocxElement): DocxElement {
        blocks = document.children ?? [];
        return { ...document, children: [] };
      },
    },
  );
  return blocks;
}
