import { candidateEndpoints } from '@onhand/core/contract/candidates';
import { defineRoute } from '../../http/route';
import { ApiError } from '../../lib/api-error';
import type { Feature } from '../../lib/feature';
import { deleteUnreferencedPhotoJob, readPhoto } from './photo-files';

export const photosFeature: Feature = {
  routes: [
    defineRoute(candidateEndpoints.getPhoto, async ({ services, params, query, reply }) => {
      const bytes = await readPhoto(services, params.id, query.size);
      if (!bytes) throw new ApiError('not_found');
      // Private, so that no shared cache keeps serving a deleted photo.
      reply.header('cache-control', 'private, max-age=604800, immutable');
      return bytes;
    }),
  ],
  jobs: [deleteUnreferencedPhotoJob],
};
