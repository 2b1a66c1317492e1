import { stackEndpoints } from '@onhand/core/contract/stack';
import { defineRoute } from '../../http/route';
import { toSinglePage } from '../../lib/cursor';
import type { Feature } from '../../lib/feature';
import { getStackChanges } from './changes';
import { getPayRange } from './pay-range';
import { listRanks } from './ranks';
import { getStackPage } from './read-page';
import { listSuggestions } from './suggestions';

export const stackFeature: Feature = {
  routes: [
    defineRoute(stackEndpoints.getStack, ({ services, query, request }) =>
      getStackPage(services, query, request.url),
    ),
    defineRoute(stackEndpoints.listStackSuggestions, async ({ services, query }) =>
      toSinglePage(await listSuggestions(services, query)),
    ),
    defineRoute(stackEndpoints.getStackChanges, ({ services, query, body }) =>
      getStackChanges(services, query, body),
    ),
    defineRoute(stackEndpoints.getPayRange, async ({ services, query }) => ({
      range: await getPayRange(services.db, query),
    })),
    defineRoute(stackEndpoints.listRanks, async ({ services, session }) =>
      toSinglePage(await listRanks(services.db, session.user.id)),
    ),
  ],
};
