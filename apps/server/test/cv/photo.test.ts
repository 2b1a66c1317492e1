import { CV_LIMITS } from '@onhand/core/cv/limits';
import { HOUR_MS } from '@onhand/core/durations';
import sharp from 'sharp';
import { beforeEach, expect, test, vi } from 'vitest';
import { type Account, createVisibleSeeker } from '../support/accounts';
import { runDueJobs } from '../support/jobs';
import { createImage, listPhotoFiles } from '../support/photos';
import { STACK_URL } from '../support/stack';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const jpeg = await createImage(400, 400).jpeg().toBuffer();
let seeker: Account;

beforeEach(async () => {
  seeker = await createVisibleSeeker(server);
});

async function readMetadata(photoUrl: string) {
  return sharp((await server.anonymous.get(photoUrl)).body).metadata();
}

test('a sideways photo comes out upright and resized', async () => {
  const upload = await createImage(2000, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { body } = await seeker.put('/me/photo', upload);
  expect(await readMetadata(body.photo_url)).toMatchObject({ width: 400, height: 800 });
});

test('EXIF data is removed', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 45/1 0/1' } };
  const { body } = await seeker.put(
    '/me/photo',
    await createImage().withExif(exif).jpeg().toBuffer(),
  );
  expect((await readMetadata(body.photo_url)).exif).toBeUndefined();
});

test('a card links to a thumbnail', async () => {
  await seeker.put('/me/photo', jpeg);
  const { body } = await server.anonymous.get(STACK_URL);
  expect(await readMetadata(body.items[0].photo_url)).toMatchObject({ width: 192, height: 192 });
});

test('replacing a photo deletes the old files', async () => {
  const { body: firstCv } = await seeker.put('/me/photo', jpeg);
  await seeker.put('/me/photo', jpeg);
  expect((await server.anonymous.get(firstCv.photo_url)).status).toBe(404);
  expect(await listPhotoFiles(server)).toHaveLength(2);
});

test('the cleanup job keeps the current photo', async () => {
  await seeker.put('/me/photo', jpeg);
  server.clock.advanceTime(HOUR_MS);
  await runDueJobs(server);
  expect(await listPhotoFiles(server)).toHaveLength(2);
});

test('the cleanup job deletes a file whose first deletion failed', async () => {
  await seeker.put('/me/photo', jpeg);
  vi.spyOn(server.services.photos, 'deletePhoto').mockRejectedValueOnce(new Error('EIO'));
  await seeker.delete('/me/photo');
  server.clock.advanceTime(HOUR_MS);
  await runDueJobs(server);
  expect(await listPhotoFiles(server)).toEqual([]);
});

test.each([
  ['text', Buffer.from('not a photo')],
  ['an empty body', Buffer.alloc(0)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2)],
])('%s is refused and the old photo stays', async (_name, upload) => {
  const { body: cv } = await seeker.put('/me/photo', jpeg);
  const response = await seeker.put('/me/photo', upload);
  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_photo' } });
  expect((await seeker.get('/me/cv')).body.photo_url).toBe(cv.photo_url);
});

test('an image with too many pixels is refused', async () => {
  // 8,000 by 7,000 pixels. Extending an image is much faster than creating a large one.
  const image = createImage(40, 40).extend({ right: 7960, bottom: 6960 });
  const upload = await image.jpeg({ optimiseCoding: false }).toBuffer();
  expect((await seeker.put('/me/photo', upload)).body.code).toBe('photo_too_large');
});

test('a file over the size limit is refused', async () => {
  const { body } = await seeker.put('/me/photo', Buffer.alloc(CV_LIMITS.photoBytes + 1));
  expect(body.code).toBe('payload_too_large');
});
