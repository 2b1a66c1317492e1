import { getDocumentProxy, getMeta } from 'unpdf';
import { ApiError } from '../../../lib/api-error';
import { IMPORT_LIMITS } from '../limits';
import { type Line, updateFirstLine } from '../line';
import { type Cell, groupIntoRows, readCells } from './pdf-cells';
import { splitColumns } from './pdf-columns';
import { convertRowsToLines } from './pdf-lines';

/** Scanner apps add a line of their own, such as "Scanned with ...", to each page. */
const MAX_WATERMARK_CELL_COUNT = 1;
/** An image's dictionary is never compressed, so finding one needs no decoding. */
const IMAGE_OBJECT = /\/Subtype\s*\/Image\b/;
const PDF_OPTIONS = { verbosity: 0, maxImageSize: 0 };

/** `creator` names the program that made the document. */
export async function readPdf(bytes: Buffer): Promise<{ lines: Line[]; creator: unknown }> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), PDF_OPTIONS).catch(rejectPdf);
  if (pdf.numPages > IMPORT_LIMITS.pageCount) throw new ApiError('document_too_large');

  const cells: Cell[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    cells.push(...(await readCells(await pdf.getPage(pageNumber))));
  }
  const hasText = cells.length > pdf.numPages * MAX_WATERMARK_CELL_COUNT;
  if (!hasText && IMAGE_OBJECT.test(bytes.toString('latin1')))
    throw new ApiError('scanned_document');

  const lines = splitColumns(groupIntoRows(cells)).flatMap(({ rows, startsColumn }) =>
    updateFirstLine(convertRowsToLines(rows), { startsColumn }),
  );
  const { info } = await getMeta(pdf);
  return { lines, creator: info.Creator };
}

function rejectPdf(error: Error): never {
  throw new ApiError(
    error.name === 'PasswordException' ? 'encrypted_document' : 'unreadable_document',
  );
}
