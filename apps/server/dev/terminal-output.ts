import { PRODUCT_NAME } from '@onhand/core/product';
import { STAFF_ROOT } from '../src/features/staff/paths';
import { DEMO_EMAILS, DEMO_STAFF } from './demo/demo-accounts';
import type { SeedProgress } from './demo/seed-step';
import { MAILBOX_PATH } from './gateway';

/** Rewrites one line on a terminal. A log file gets only the final count. */
export function printProgress({ label, doneCount, totalCount }: SeedProgress): void {
  const line = `Demo data: ${doneCount}/${totalCount} ${label}`;
  if (doneCount === totalCount) console.log(line);
  else if (process.stdout.isTTY) process.stdout.write(`${line}\r`);
}

export function printAddresses(port: number, lanUrl: string | null): void {
  const localUrl = `http://localhost:${port}`;
  const phoneInstruction = lanUrl
    ? `${lanUrl.replace('http:', 'exp:')} in Expo Go, or ${lanUrl} in a browser`
    : 'restart with: npm run dev -- --lan';
  console.log(`
${PRODUCT_NAME} is running. The first page waits for its bundle; Ctrl-C stops everything.

  App             ${localUrl}
  Staff pages     ${localUrl}${STAFF_ROOT}
  Mailbox         ${localUrl}${MAILBOX_PATH}
  On a phone      ${phoneInstruction}

  Demo seeker     ${DEMO_EMAILS.seeker}
  Demo recruiter  ${DEMO_EMAILS.recruiter}
  Demo staff      ${DEMO_STAFF.admin.email}, ${DEMO_STAFF.agent.email}

Sign in with these or any other address. Codes appear here and in the mailbox,
which also shows the demo staff's authenticator codes.
`);
}
