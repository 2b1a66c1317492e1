import { reportEndpoints } from '@onhand/core/contract/report';
import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { getClientNetwork } from '../../http/client';
import { defineRoute } from '../../http/route';
import { toSinglePage } from '../../lib/cursor';
import type { Feature } from '../../lib/feature';
import { hashEmail } from '../../lib/keyed-hash';
import { createReport, listOwnReports } from './reports';

const REPORT_RETENTION_MS = 180 * DAY_MS;

export const reportsFeature: Feature = {
  routes: [
    defineRoute(reportEndpoints.createReport, ({ services, session, body, request }) =>
      createReport(services, { user: session?.user, network: getClientNetwork(request) }, body),
    ),

    defineRoute(reportEndpoints.listReports, async ({ services, session }) =>
      toSinglePage(await listOwnReports(services.db, session.user.id)),
    ),
  ],

  jobs: [
    {
      name: 'delete_expired_reports',
      schedule: '35 3 * * *',
      async run({ db, clock }) {
        const cutoff = addMilliseconds(clock.now(), -REPORT_RETENTION_MS);
        await db.deleteFrom('reports').where('created_at', '<=', cutoff).execute();
      },
    },
  ],

  // Reports against the user are left out, because they would identify the reporter.
  exportUserData: async ({ db }, user) => ({ reports: await listOwnReports(db, user.id) }),

  // The email may have changed since the report.
  async eraseUserData({ db, config }, user) {
    await db
      .updateTable('reports')
      .set({ author_email_hash: hashEmail(config, user.email) })
      .where('author_id', '=', user.id)
      .execute();
  },
};
