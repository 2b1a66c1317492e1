import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileToSave } from './save-file-types';

const SHARE_DIRECTORY = 'shared-files';
/** Where Expo's modules copy a picked document or photo, under the cache directory. */
const PICKER_DIRECTORIES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Hands a file to the user: through the share sheet on phones, and as a download in browsers. */
export async function saveFile({ name, mimeType, content }: FileToSave): Promise<void> {
  const file = new File(Paths.cache, SHARE_DIRECTORY, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  // The file is kept, because the receiving app may read it after the share sheet closes.
  await shareAsync(file.uri, { mimeType });
}

/** Deletes the app's own copies of the files that the user has picked or shared. */
export function deleteCachedFiles(): void {
  for (const directoryName of [SHARE_DIRECTORY, ...PICKER_DIRECTORIES]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
