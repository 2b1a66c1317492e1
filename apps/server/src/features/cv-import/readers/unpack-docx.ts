import { Unzip, UnzipInflate } from 'fflate';
import { ApiError } from '../../../lib/api-error';
import { IMPORT_LIMITS } from '../limits';

/** Deflate expands about 1,000 times at most, so one chunk adds 4 MB at most before the check. */
const CHUNK_BYTES = 4096;
const END_OF_ARCHIVE_SIGNATURE = 'PK\x05\x06';

/** Returns the XML parts by path. It counts inflated bytes, since declared sizes can be false. */
export function unpackDocx(archive: Buffer): Map<string, Buffer> {
  if (!archive.includes(END_OF_ARCHIVE_SIGNATURE)) throw new ApiError('unreadable_document');
  const parts = new Map<string, Buffer>();
  let unpackedBytes = 0;

  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw new ApiError('unreadable_document');
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) parts.set(file.name, Buffer.concat(chunks));
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) throw new ApiError('document_too_large');
  }
  return parts;
}
