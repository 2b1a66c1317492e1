import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileToSave } from './save-file-types';

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

/** Hands a file to the user: through the share sheet on phones, and as a download in browsers. */
export async function saveFile({ name, mimeType, content }: FileToSave): Promise<void> {
  const file = new File(getShareDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  // The file is kept, because the receiving app may read it after the share sheet closes.
  await shareAsync(file.uri, { mimeType });
}

/** Deletes the app's own copies of the files that it has shared. */
export function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}
