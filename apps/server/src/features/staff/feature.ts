import fastifyFormbody from '@fastify/formbody';
import { checkSameOrigin } from '../../http/origin';
import { ApiError } from '../../lib/api-error';
import type { Feature } from '../../lib/feature';
import { registerAssetRoutes } from '../page-assets/page-assets';
import { registerEnrollmentRoutes, registerSignInRoutes } from './accounts/routes';
import { deleteExpiredStaffSessionsJob } from './accounts/sessions';
import { deleteExpiredAuditEntriesJob } from './audit/audit-log';
import { auditPage } from './audit/audit-page';
import { registerStaffRoutes } from './http/register-staff-routes';
import { sendErrorPage, sendRedirect } from './http/responses';
import { registerLiveUpdates } from './inbox/live-updates';
import { inboxRoutes } from './inbox/routes';
import { overviewPage } from './overview/overview-page';
import { PATHS, STAFF_ROOT } from './paths';
import { reportRoutes } from './reports/routes';
import { STAFF_ASSETS } from './ui/assets';
import { userRoutes } from './users/routes';
import { verificationRoutes } from './verification/routes';
import { xpRoutes } from './xp/routes';

/** Every page and action that needs a staff session. */
export const STAFF_ROUTES = [
  ...inboxRoutes,
  ...reportRoutes,
  ...verificationRoutes,
  ...userRoutes,
  ...xpRoutes,
  overviewPage,
  auditPage,
];

/** Takes the other features, because suspending or deleting an account runs their hooks. */
export function createStaffFeature(features: Feature[]): Feature {
  return {
    jobs: [deleteExpiredStaffSessionsJob, deleteExpiredAuditEntriesJob],

    async registerPlugin(app, services) {
      app.removeAllContentTypeParsers();
      await app.register(fastifyFormbody);
      app.setErrorHandler(sendErrorPage);
      app.addHook('onRequest', (request, _reply, done) => {
        if (request.method === 'POST' || request.ws) checkSameOrigin(services.config, request);
        done();
      });

      registerAssetRoutes(app, PATHS.assets, STAFF_ASSETS);
      registerSignInRoutes(app, services);
      registerEnrollmentRoutes(app, services);
      registerStaffRoutes(app, STAFF_ROUTES, { services, features });
      await registerLiveUpdates(app, services);
      for (const url of [STAFF_ROOT, `${STAFF_ROOT}/`]) {
        app.get(url, (_request, reply) => sendRedirect(reply, PATHS.inbox));
      }
      app.get(`${STAFF_ROOT}/*`, () => {
        throw new ApiError('not_found');
      });
    },
  };
}
