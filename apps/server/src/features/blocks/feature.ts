import { blockEndpoints } from '@onhand/core/contract/block';
import { runTransaction } from '../../db/transaction';
import { defineRoute } from '../../http/route';
import { toSinglePage } from '../../lib/cursor';
import type { Feature } from '../../lib/feature';
import { anonymizeBlocks, blockUser, unblockUser } from './change-blocks';
import { listBlocks } from './list-blocks';

/** Takes the features that react to a block, since they import this one to check for blocks. */
export function createBlocksFeature(features: Feature[]): Feature {
  return {
    routes: [
      defineRoute(blockEndpoints.listBlocks, async ({ services, session }) =>
        toSinglePage(await listBlocks(services.db, session.user.id)),
      ),

      defineRoute(blockEndpoints.blockUser, ({ services, session, params }) =>
        runTransaction(services, (context) =>
          blockUser(context, { blocker: session.user, blockedId: params.user_id, features }),
        ),
      ),

      defineRoute(blockEndpoints.unblockUser, ({ services, session, params }) =>
        runTransaction(services, (context) =>
          unblockUser(context, { blocker: session.user, blockedId: params.user_id, features }),
        ),
      ),
    ],

    jobs: [
      {
        name: 'delete_expired_blocks',
        schedule: '20 3 * * *',
        async run({ db, clock }) {
          await db.deleteFrom('blocks').where('expires_at', '<=', clock.now()).execute();
        },
      },
    ],

    exportUserData: async ({ db }, user) => ({ blocks: await listBlocks(db, user.id) }),
    eraseUserData: anonymizeBlocks,
  };
}
