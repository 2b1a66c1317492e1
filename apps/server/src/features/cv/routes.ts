import { saveSectionEndpoints } from '@onhand/core/contract/cv-sections';
import { ownCvEndpoints } from '@onhand/core/contract/own-cv';
import { CV_SECTIONS } from '@onhand/core/cv/content';
import { defineRoute } from '../../http/route';
import { loadCandidate } from '../candidates/load-candidates';
import { setCvPhoto, uploadCvPhoto } from './cv-photo';
import { recordAppUse, setAvailability } from './edit-candidate';
import { toOwnCv } from './own-cv';
import { saveSection } from './save-section';

export const cvRoutes = [
  defineRoute(ownCvEndpoints.getOwnCv, async ({ services, session }) =>
    toOwnCv(services, await loadCandidate(services.db, session.user.id)),
  ),

  ...CV_SECTIONS.map((section) =>
    defineRoute(saveSectionEndpoints[section], async ({ services, session, body }) =>
      toOwnCv(services, await saveSection(services, session.user.id, section, body)),
    ),
  ),

  defineRoute(ownCvEndpoints.setAvailability, async ({ services, session, body }) =>
    toOwnCv(services, await setAvailability(services, session.user.id, body.is_available)),
  ),

  defineRoute(ownCvEndpoints.recordAppUse, async ({ services, session }) =>
    toOwnCv(services, await recordAppUse(services, session.user.id)),
  ),

  defineRoute(ownCvEndpoints.uploadPhoto, async ({ services, session, body }) =>
    toOwnCv(services, await uploadCvPhoto(services, session.user, body)),
  ),

  defineRoute(ownCvEndpoints.deletePhoto, async ({ services, session }) =>
    toOwnCv(services, await setCvPhoto(services, session.user.id, null)),
  ),
];
