import type { PhotoSize } from '@onhand/core/contract/candidates';
import sharp from 'sharp';
import { ApiError } from '../../lib/api-error';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXELS = 50_000_000;
const FULL_SIZE_PIXELS = 800;
const THUMBNAIL_SIZE_PIXELS = 192;

export type EncodedPhoto = Record<PhotoSize, Buffer>;

function rejectUnreadablePhoto(): never {
  throw new ApiError('invalid_photo');
}

/** Re-encodes an upload as upright WebP. sharp drops all metadata, GPS tags included. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  if (upload.length === 0) rejectUnreadablePhoto();
  // The pixel limit is checked below, where it gets an error code of its own.
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(rejectUnreadablePhoto);
  if (!PHOTO_FORMATS.includes(format)) rejectUnreadablePhoto();
  if (width * height > MAX_INPUT_PIXELS) throw new ApiError('photo_too_large');

  const full = await image
    .autoOrient()
    .resize(FULL_SIZE_PIXELS, FULL_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(rejectUnreadablePhoto);
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS)
    .webp()
    .toBuffer();
  return { full, thumbnail };
}
