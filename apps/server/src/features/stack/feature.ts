import { stackEndpoints } from '@onhand/core/contract/stack';
import { defineRoute } from '../../http/route';
import type { Feature } from '../../lib/feature';
import { listRanks } from './ranks';
import { readStackPage } from './read-page';

export const stackFeature: Feature = {
  routes: [
    defineRoute(stackEndpoints.getStack, ({ services, query }) =>
      readStackPage(services.db, query),
    ),
    defineRoute(stackEndpoints.listRanks, async ({ services, session }) => ({
      items: await listRanks(services.db, session.user.id),
      next_cursor: null,
    })),
  ],
};
