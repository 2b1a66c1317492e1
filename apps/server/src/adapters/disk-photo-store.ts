import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../lib/operator-error';
import type { PhotoStore } from '../lib/ports';

export async function createDiskPhotoStore(rootDirectory: string): Promise<PhotoStore> {
  try {
    await mkdir(rootDirectory, { recursive: true });
    await access(rootDirectory, constants.W_OK);
  } catch (cause) {
    throw new OperatorError(`PHOTO_DIR (${rootDirectory}) is not a writable directory.`, { cause });
  }

  // Keys start with random hex digits, which spreads files over 256 subdirectories.
  const getFilePath = (key: string): string => path.join(rootDirectory, key.slice(0, 2), key);

  return {
    async putPhoto(key, bytes) {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, bytes, { flush: true });
    },
    getPhoto: (key) =>
      readFile(getFilePath(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    deletePhoto: (key) => rm(getFilePath(key), { force: true }),
  };
}
