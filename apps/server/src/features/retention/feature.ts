import type { Feature } from '../../lib/feature';
import { enqueueJob, type Job } from '../../lib/jobs';
import { deleteFailedJobsJob } from './failed-jobs';
import { deleteIdleAccount, listDueAccounts, warnIdleAccount } from './idle-accounts';

/** Takes the other features, because a deletion covers the data of each. */
export function createRetentionFeature(features: Feature[]): Feature {
  const warningJob: Job<{ userId: string }> = {
    name: 'warn_idle_account',
    run: (services, { userId }) => warnIdleAccount(services, userId),
  };
  const deletionJob: Job<{ userId: string }> = {
    name: 'delete_idle_account',
    run: (services, { userId }) => deleteIdleAccount(services, features, userId),
  };

  // One job per account, so that a failure delays no other account.
  const checkJob: Job = {
    name: 'check_idle_accounts',
    schedule: '40 * * * *',
    async run({ db, clock }) {
      const now = clock.now();
      for (const { id, deletion_warned_at } of await listDueAccounts(db, now)) {
        const job = deletion_warned_at ? deletionJob : warningJob;
        await enqueueJob(db, job, { userId: id }, { runAt: now, key: `${job.name}:${id}` });
      }
    },
  };

  return { jobs: [checkJob, warningJob, deletionJob, deleteFailedJobsJob] };
}
