import type { FileToSave } from './save-file-types';

const objectUrls: string[] = [];

export function saveFile({ name, mimeType, content }: FileToSave): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  // The URL stays valid, because Safari reads it only after the user confirms the download.
  objectUrls.push(link.href);
  return Promise.resolve();
}

export function deleteCachedFiles(): void {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
