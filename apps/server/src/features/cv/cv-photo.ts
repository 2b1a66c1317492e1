import type { User } from '@onhand/core/contract/account';
import { HOUR_MS } from '@onhand/core/durations';
import { runTransaction } from '../../db/transaction';
import type { Services } from '../../lib/services';
import type { Candidate } from '../candidates/candidate';
import { updateCandidateRow } from '../candidates/update-candidate';
import { encodePhoto } from '../photos/encode-photo';
import { releasePhoto, storePhoto } from '../photos/photo-files';
import { consumeRateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { editCandidate } from './edit-candidate';

const UPLOAD_LIMIT: RateLimit = { name: 'photo_uploads', maxCount: 30, windowMs: HOUR_MS };

export async function uploadCvPhoto(
  services: Services,
  user: User,
  upload: Buffer,
): Promise<Candidate> {
  await runTransaction(services, (context) =>
    consumeRateLimits(context, [{ limit: UPLOAD_LIMIT, subject: [user.email] }]),
  );
  const photoId = await storePhoto(services, await encodePhoto(upload));
  return setCvPhoto(services, user.id, photoId);
}

export function setCvPhoto(
  services: Services,
  candidateId: string,
  photoId: string | null,
): Promise<Candidate> {
  return editCandidate(services, candidateId, async (context, candidate) => {
    await updateCandidateRow(context.db, candidateId, {
      photo_id: photoId,
      updated_at: context.now,
    });
    if (candidate.photoId) await releasePhoto(context, candidate.photoId);
  });
}
