import { savedSearchEndpoints } from '@onhand/core/contract/saved-search';
import { runTransaction } from '../../../src/db/transaction';
import { findUserByEmail } from '../../../src/features/auth/users';
import { saveSearch } from '../../../src/features/saved-searches/searches';
import { listShortlist, saveShortlistEntry } from '../../../src/features/shortlist/entries';
import { DEMO_SHORTLIST_NOTES } from '../content/offers';
import { DEMO_EMAILS } from '../demo-accounts';
import { ignoreRefusal, type SeedContext } from '../seed-step';
import { listShortlistedUsers, STACK_KEY } from './offers';

export async function seedSavedLists(seedContext: SeedContext): Promise<void> {
  const shortlistedUsers = await listShortlistedUsers(seedContext);
  await runTransaction(seedContext.services, async (context) => {
    const recruiter = await findUserByEmail(context.db, DEMO_EMAILS.recruiter);
    if (!recruiter || (await listShortlist(context, recruiter.id)).length > 0) return;
    for (const [index, { id }] of shortlistedUsers.entries()) {
      await saveShortlistEntry(context, recruiter, id, DEMO_SHORTLIST_NOTES[index]);
    }
    const query = { ...STACK_KEY, radius_km: 25, when: 'tonight' };
    await saveSearch(context, recruiter, savedSearchEndpoints.saveSearch.body.parse(query));
  }).catch(ignoreRefusal);
}
