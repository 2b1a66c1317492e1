import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { PhotoStore } from '../../src/lib/ports';

/** The behaviour that every photo store must have. `npm run test:faults` runs it on S3. */
export function definePhotoStoreTests(store: PhotoStore) {
  const unknownKey = `${randomUUID()}-full.webp`;

  async function putRandomPhoto() {
    const photo = { key: `${randomUUID()}-full.webp`, bytes: randomBytes(50_000) };
    await store.putPhoto(photo.key, photo.bytes);
    return photo;
  }

  test('each key returns the bytes that were stored under it', async () => {
    for (const { key, bytes } of await Promise.all([putRandomPhoto(), putRandomPhoto()])) {
      expect((await store.getPhoto(key))?.equals(bytes)).toBe(true);
    }
  });

  test('an unknown key returns null', async () => {
    expect(await store.getPhoto(unknownKey)).toBeNull();
  });

  test('a deleted key returns null', async () => {
    const { key } = await putRandomPhoto();
    await store.deletePhoto(key);
    expect(await store.getPhoto(key)).toBeNull();
  });

  test('deleting an unknown key succeeds', async () => {
    await expect(store.deletePhoto(unknownKey)).resolves.toBeUndefined();
  });
}
