import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { TestServer } from './test-server';

export function createImage(width = 40, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function listPhotoFiles(server: TestServer) {
  const fileNames = await readdir(server.photoDirectory, { recursive: true });
  return fileNames.filter((fileName) => fileName.endsWith('.webp'));
}
