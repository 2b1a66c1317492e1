import type { Account } from './accounts';
import { runDueJobs } from './jobs';
import type { TestServer } from './test-server';

/** Runs the queue, then lists the notification mails of `account`. Sign-in codes are left out. */
export async function deliverMails(server: TestServer, account: Account) {
  await runDueJobs(server);
  return server.mails.filter(
    ({ to, headers }) => to === account.email && headers?.['List-Unsubscribe'],
  );
}

export async function deliverMailSubjects(server: TestServer, account: Account) {
  return (await deliverMails(server, account)).map((mail) => mail.subject);
}
