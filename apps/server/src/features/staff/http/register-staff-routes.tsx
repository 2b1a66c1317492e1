import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { VNode } from 'preact';
import type { Database } from '../../../db/database';
import { runTransaction } from '../../../db/transaction';
import { ApiError } from '../../../lib/api-error';
import type { Feature } from '../../../lib/feature';
import type { Services } from '../../../lib/services';
import type { StaffMember } from '../accounts/members';
import { findSignedInStaff } from '../accounts/sessions';
import { type QueueCounts, SessionContext } from '../ui/page-context';
import { handleForm, parseInput } from './forms';
import { sendPage, sendRedirect } from './responses';
import { hasRole, type StaffPage, type StaffRoute } from './staff-route';

function loadQueueCounts(db: Database): Promise<QueueCounts> {
  return db
    .selectNoFrom([
      sql<number>`(select count(*) from support_tickets where is_open)`.as('inbox'),
      sql<number>`(select count(*) from reports where outcome is null)`.as('reports'),
      sql<number>`(select count(*) from verification_requests where status = 'pending')`.as(
        'verifications',
      ),
    ])
    .executeTakeFirstOrThrow();
}

export function registerStaffRoutes(
  app: FastifyInstance,
  routes: StaffRoute[],
  { services, features }: { services: Services; features: Feature[] },
): void {
  async function renderPage(
    page: StaffPage,
    staff: StaffMember,
    request: FastifyRequest,
  ): Promise<VNode> {
    const now = services.clock.now();
    const input = parseInput(page.inputSchema, request);
    const content = await page.render({ ...services, staff, now }, input);
    const queueCounts = await loadQueueCounts(services.db);
    return <SessionContext value={{ staff, now, queueCounts }}>{content}</SessionContext>;
  }

  for (const route of routes) {
    app.route({
      method: route.method,
      url: route.path,
      async handler(request, reply) {
        const staff = await findSignedInStaff(services, request);
        if (!staff) throw new ApiError('unauthenticated');
        if (!hasRole(staff, route.role)) throw new ApiError('forbidden');
        if (route.method === 'GET') return sendPage(reply, await renderPage(route, staff, request));

        return handleForm(reply, {
          renderForm: () => renderPage(route.formPage, staff, request),
          async submit() {
            const input = parseInput(route.inputSchema, request);
            const nextUrl = await runTransaction(services, (context) =>
              route.run({ ...context, staff, features }, input),
            );
            return sendRedirect(reply, nextUrl);
          },
        });
      },
    });
  }
}
