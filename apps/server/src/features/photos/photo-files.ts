import { randomUUID } from 'node:crypto';
import { PHOTO_SIZES, type PhotoSize } from '@onhand/core/contract/candidates';
import { addMilliseconds, MINUTE_MS } from '@onhand/core/durations';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { enqueueJob, type Job } from '../../lib/jobs';
import type { Services } from '../../lib/services';
import type { EncodedPhoto } from './encode-photo';

/** Longer than any upload can take to commit. */
const CLEANUP_DELAY_MS = 10 * MINUTE_MS;

function getPhotoKey(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.webp`;
}

function reportStoreFailure(cause: unknown): never {
  throw new ApiError('service_unavailable', { cause });
}

/** Files and rows cannot commit together, so this removes files that a failure left behind. */
export const deleteUnreferencedPhotoJob: Job<{ photoId: string }> = {
  name: 'delete_unreferenced_photo',
  maxAttempts: 25,
  async run({ db, photos }, { photoId }) {
    const owner = await db
      .selectFrom('candidates')
      .select('user_id')
      .where('photo_id', '=', photoId)
      .executeTakeFirst();
    if (owner) return;
    await Promise.all(PHOTO_SIZES.map((size) => photos.deletePhoto(getPhotoKey(photoId, size))));
  },
};

function scheduleCleanup({ db, clock }: Services, photoId: string): Promise<void> {
  const runAt = addMilliseconds(clock.now(), CLEANUP_DELAY_MS);
  return enqueueJob(db, deleteUnreferencedPhotoJob, { photoId }, { runAt });
}

/** Stores every size under a new random id, which it returns. */
export async function storePhoto(services: Services, photo: EncodedPhoto): Promise<string> {
  const photoId = randomUUID();
  await scheduleCleanup(services, photoId);
  await Promise.all(
    PHOTO_SIZES.map((size) => services.photos.putPhoto(getPhotoKey(photoId, size), photo[size])),
  ).catch(reportStoreFailure);
  return photoId;
}

export function readPhoto(
  services: Services,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer | null> {
  return services.photos.getPhoto(getPhotoKey(photoId, size)).catch(reportStoreFailure);
}

/** Deletes the files once the transaction that drops their reference has committed. */
export async function releasePhoto(context: TransactionContext, photoId: string): Promise<void> {
  await scheduleCleanup(context, photoId);
  context.runAfterCommit((services) => deleteUnreferencedPhotoJob.run(services, { photoId }));
}
