import { cursorSchema } from '@onhand/core/contract/endpoint';
import { uuidSchema } from '@onhand/core/validation/primitives';
import * as z from 'zod';
import { decideVerificationRequest } from '../../verification/decide-request';
import { recordAuditEntry } from '../audit/audit-log';
import { reasonSchema } from '../http/input-schemas';
import { loadKeysetPage } from '../../../db/keyset-page';
import { defineAction, definePage } from '../http/staff-route';
import { PATHS } from '../paths';
import { VerificationPage, VerificationQueue } from './pages';

const requestInputSchema = z.object({ request_id: uuidSchema });

const queuePage = definePage({
  path: PATHS.verifications,
  role: 'agent',
  inputSchema: z.object({ cursor: cursorSchema.optional() }),
  async render({ db }, { cursor }) {
    const query = db
      .selectFrom('verification_requests')
      .selectAll()
      .where('status', '=', 'pending');
    const requests = await loadKeysetPage(query, {
      idSchema: uuidSchema,
      direction: 'asc',
      cursor,
    });
    return <VerificationQueue requests={requests} />;
  },
});

const requestPage = definePage({
  path: `${PATHS.verifications}/:request_id`,
  role: 'agent',
  inputSchema: requestInputSchema,
  async render({ db }, { request_id }) {
    const request = await db
      .selectFrom('verification_requests')
      .innerJoin('users', 'users.id', 'recruiter_id')
      .selectAll('verification_requests')
      .select('users.email')
      .where('verification_requests.id', '=', request_id)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    return <VerificationPage request={request} />;
  },
});

export const verificationRoutes = [
  queuePage,
  requestPage,

  defineAction({
    path: `${requestPage.path}/decide`,
    role: 'agent',
    formPage: requestPage,
    inputSchema: z.discriminatedUnion('status', [
      requestInputSchema.extend({ status: z.literal('approved') }),
      requestInputSchema.extend({ status: z.literal('rejected'), rejection_reason: reasonSchema }),
    ]),
    async run(context, { request_id, ...decision }) {
      const request = await decideVerificationRequest(context, request_id, decision);
      await recordAuditEntry(context, {
        action: `verification.${decision.status}`,
        user_id: request.recruiter_id,
        details: `${request.company_name} · ${request.company_number}`,
      });
      return PATHS.verifications;
    },
  }),
];
