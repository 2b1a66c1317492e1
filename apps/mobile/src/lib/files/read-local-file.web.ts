export async function readLocalFile(objectUrl: string): Promise<Blob> {
  const response = await fetch(objectUrl);
  return response.blob();
}
