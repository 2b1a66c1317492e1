import { uuidSchema } from '@onhand/core/validation/primitives';
import { createQueryListSchema } from '@onhand/core/validation/query';
import * as z from 'zod';
import { isAnyOf } from '../../../db/bulk';
import { ApiError } from '../../../lib/api-error';
import { REMOVABLE_CV_PARTS } from '../../moderation/remove-content';
import { resolveReport } from '../../moderation/resolve-report';
import { recordAuditEntry } from '../audit/audit-log';
import { reasonSchema } from '../http/input-schemas';
import { defineAction, definePage } from '../http/staff-route';
import { PATHS } from '../paths';
import { selectUserSummaries } from '../users/user-details';
import { reportQueuePage } from './queue-page';
import { ReportPage } from './report-page';

const reportInputSchema = z.object({ report_id: uuidSchema });
const cvPartsSchema = createQueryListSchema(z.enum(REMOVABLE_CV_PARTS), REMOVABLE_CV_PARTS.length);

const reportPage = definePage({
  path: `${PATHS.reports}/:report_id`,
  role: 'agent',
  inputSchema: reportInputSchema,
  async render(context, { report_id }) {
    const report = await context.db
      .selectFrom('reports')
      .selectAll()
      .where('id', '=', report_id)
      .executeTakeFirstOrThrow(() => new ApiError('not_found'));
    if (report.kind === 'thread') {
      await recordAuditEntry(context, {
        action: 'report.thread_read',
        report_id,
        user_id: report.author_id,
      });
    }
    const userIds = [report.author_id, report.reporter_id].filter((id) => id !== null);
    const users = await selectUserSummaries(context.db).where(isAnyOf('id', userIds)).execute();
    return <ReportPage report={report} users={users} />;
  },
});

export const reportRoutes = [
  reportQueuePage,
  reportPage,

  defineAction({
    path: `${reportPage.path}/resolve`,
    role: 'agent',
    formPage: reportPage,
    inputSchema: z.discriminatedUnion('outcome', [
      reportInputSchema.extend({ outcome: z.literal('dismissed') }),
      reportInputSchema.extend({
        outcome: z.literal('content_removed'),
        parts: cvPartsSchema.default([]),
      }),
      reportInputSchema.extend({ outcome: z.literal('suspended'), reason: reasonSchema }),
    ]),
    async run(context, { report_id, ...decision }) {
      const { authorId } = await resolveReport(context, context.features, report_id, decision);
      await recordAuditEntry(context, {
        action: `report.${decision.outcome}`,
        report_id,
        user_id: authorId,
        details: decision.outcome === 'suspended' ? decision.reason : '',
      });
      return PATHS.reports;
    },
  }),
];
