import { createHash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { getClientLocale } from '../../http/client';
import type { Services } from '../../lib/services';
import { findUserById } from '../auth/users';
import { FONTS, registerAssetRoutes } from '../page-assets/page-assets';
import { PAGE_STYLES, renderUnsubscribePage } from './unsubscribe-page';
import { UNSUBSCRIBE_PATH, verifyUnsubscribeToken } from './unsubscribe-token';

const STYLES_HASH = createHash('sha256').update(PAGE_STYLES).digest('base64');
const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; style-src 'sha256-${STYLES_HASH}'; font-src 'self'; form-action 'self'; frame-ancestors 'none'`,
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
};

const querySchema = z.object({ token: z.string().catch('') });

/** GET only asks, because mail scanners follow links. POST serves the form and RFC 8058. */
export function registerUnsubscribeRoutes(
  app: FastifyInstance,
  { config, db }: Services,
): Promise<void> {
  // Mail clients post either form encoding, and the body carries no information.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _bytes, accept) => accept(null));

  registerAssetRoutes(app, UNSUBSCRIBE_PATH, FONTS);
  app.route({
    method: ['GET', 'POST'],
    url: UNSUBSCRIBE_PATH,
    async handler(request, reply) {
      const userId = verifyUnsubscribeToken(config, querySchema.parse(request.query).token);
      if (userId && request.method === 'POST') {
        await db
          .updateTable('users')
          .set({ notifications_enabled: false })
          .where('id', '=', userId)
          .execute();
      }
      const user = userId ? await findUserById(db, userId) : undefined;

      reply.headers(PAGE_HEADERS).code(user ? 200 : 404);
      if (!user) return renderUnsubscribePage(getClientLocale(request), 'invalid');
      return renderUnsubscribePage(user.locale, user.notifications_enabled ? 'confirm' : 'done');
    },
  });
  return Promise.resolve();
}
