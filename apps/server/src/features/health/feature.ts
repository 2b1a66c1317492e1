import { healthEndpoints } from '@onhand/core/contract/health';
import { sql } from 'kysely';
import { defineRoute } from '../../http/route';
import { ApiError } from '../../lib/api-error';
import type { Feature } from '../../lib/feature';

export const healthFeature: Feature = {
  routes: [
    defineRoute(healthEndpoints.getHealth, async ({ services }) => {
      await sql`select 1`.execute(services.db).catch((cause: unknown) => {
        throw new ApiError('service_unavailable', { cause });
      });
      return { status: 'ok' as const };
    }),
  ],
};
