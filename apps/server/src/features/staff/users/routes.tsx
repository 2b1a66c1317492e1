import { uuidSchema } from '@onhand/core/validation/primitives';
import * as z from 'zod';
import { ApiError } from '../../../lib/api-error';
import { eraseAccount } from '../../account/user-data';
import { isAnyUserSuspended } from '../../auth/suspensions';
import { loadUserForUpdate } from '../../auth/users';
import { liftSuspension, suspendUser } from '../../moderation/suspensions';
import { grantReward } from '../../xp/grant-reward';
import { recordAuditEntry } from '../audit/audit-log';
import { createPointsSchema, reasonSchema } from '../http/input-schemas';
import { defineAction, definePage } from '../http/staff-route';
import { PATHS } from '../paths';
import { SectionPage } from '../ui/shell';
import { AccountForms } from './account-forms';
import { userSearchPage } from './search-page';
import { loadUserDetails } from './user-details';
import { UserProfile } from './user-profile';

const userInputSchema = z.object({ user_id: uuidSchema });

const userPage = definePage({
  path: `${PATHS.users}/:user_id`,
  role: 'agent',
  inputSchema: userInputSchema,
  async render(context, { user_id }) {
    const user = await loadUserDetails(context.db, user_id);
    await recordAuditEntry(context, { action: 'user.viewed', user_id });
    return (
      <SectionPage section="users" title={user.name}>
        <div class="columns">
          <div class="card">
            <UserProfile user={user} />
          </div>
          <AccountForms user={user} />
        </div>
      </SectionPage>
    );
  },
});

export const userRoutes = [
  userSearchPage,
  userPage,

  defineAction({
    path: `${userPage.path}/suspend`,
    role: 'agent',
    formPage: userPage,
    inputSchema: userInputSchema.extend({ reason: reasonSchema }),
    async run(context, { user_id, reason }) {
      await suspendUser(context, context.features, { userId: user_id, reason });
      await recordAuditEntry(context, { action: 'user.suspended', user_id, details: reason });
      return `${PATHS.users}/${user_id}`;
    },
  }),

  defineAction({
    path: `${userPage.path}/lift-suspension`,
    role: 'agent',
    formPage: userPage,
    inputSchema: userInputSchema,
    async run(context, { user_id }) {
      await liftSuspension(context, user_id);
      await recordAuditEntry(context, { action: 'user.suspension_lifted', user_id });
      return `${PATHS.users}/${user_id}`;
    },
  }),

  defineAction({
    path: `${userPage.path}/delete`,
    role: 'admin',
    formPage: userPage,
    inputSchema: userInputSchema,
    async run(context, { user_id }) {
      const user = await loadUserForUpdate(context.db, user_id);
      // Anyone who is not suspended deletes their own account, in the app.
      if (!(await isAnyUserSuspended(context.db, [user_id])))
        throw new ApiError('revision_conflict');
      await eraseAccount(context, context.features, user);
      await recordAuditEntry(context, { action: 'user.deleted', user_id });
      return PATHS.users;
    },
  }),

  defineAction({
    path: `${userPage.path}/reward`,
    role: 'admin',
    formPage: userPage,
    inputSchema: userInputSchema.extend({
      reward_id: uuidSchema,
      points: createPointsSchema(1),
      note: reasonSchema,
    }),
    async run(context, { user_id, reward_id, points, note }) {
      const isNew = await grantReward(context, user_id, { key: `staff:${reward_id}`, points });
      const details = `+${points} XP · ${note}`;
      if (isNew) await recordAuditEntry(context, { action: 'xp.reward_granted', user_id, details });
      return `${PATHS.users}/${user_id}`;
    },
  }),
];
