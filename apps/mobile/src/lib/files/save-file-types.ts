export interface FileToSave {
  /** With its extension, and without any path separator. */
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}
