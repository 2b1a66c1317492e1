import { File } from 'expo-file-system';

export function readLocalFile(fileUri: string): Promise<Blob> {
  return Promise.resolve(new File(fileUri));
}
