import type { Feature } from '../../lib/feature';
import { loadCandidate, lockCandidates } from '../candidates/load-candidates';
import { readPhoto, releasePhoto } from '../photos/photo-files';
import { replaceStackEntries } from '../stack/replace-entries';
import { toOwnCv } from './own-cv';
import { cvRoutes } from './routes';

export const cvFeature: Feature = {
  routes: cvRoutes,

  async exportUserData(services, user) {
    if (user.role !== 'seeker') return {};
    const candidate = await loadCandidate(services.db, user.id);
    const photo = candidate.photoId ? await readPhoto(services, candidate.photoId, 'full') : null;
    return {
      cv: toOwnCv(services, candidate),
      photo: photo && `data:image/webp;base64,${photo.toString('base64')}`,
    };
  },

  async eraseUserData(context, user) {
    if (user.role !== 'seeker') return;
    await lockCandidates(context.db, [user.id]);
    const { photoId } = await loadCandidate(context.db, user.id);
    if (photoId) await releasePhoto(context, photoId);
    await replaceStackEntries(context.db, [user.id], [], context.now);
  },
};
