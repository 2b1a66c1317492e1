import { emailSchema } from '@onhand/core/validation/primitives';
import { createTextSchema } from '@onhand/core/validation/text';
import { Argument, type Command, InvalidArgumentError, Option } from 'commander';
import type * as z from 'zod';
import { systemClock } from '../adapters/system-clock';
import type { StaffRole } from '../db/tables/staff';
import {
  addStaffMember,
  ENROLLMENT_LIFETIME_HOURS,
  listStaffMembers,
  type OperatorContext,
  removeStaffMember,
  resetStaffMember,
} from '../features/staff/accounts/members';
import { readSettings, settingsSchema } from '../lib/config';
import { runWithDatabase } from './run-with-database';

const MAX_NAME_LENGTH = 80;
const nameSchema = createTextSchema({ minLength: 1, maxLength: MAX_NAME_LENGTH });

function createArgument(name: string, schema: z.ZodType<string>, description: string): Argument {
  return new Argument(name, description).argParser((text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`Expected ${description}.`);
    return result.data;
  });
}

/** Prints the text that `work` returns, once its transaction has committed. */
function runAsOperator(work: (context: OperatorContext) => Promise<string>): Promise<void> {
  const settings = readSettings(settingsSchema.pick({ PUBLIC_URL: true, SESSION_SECRET: true }));
  const config = { publicUrl: settings.PUBLIC_URL, sessionSecret: settings.SESSION_SECRET };
  const now = systemClock.now();
  return runWithDatabase(async (pool) => {
    console.log(await pool.transaction().execute((db) => work({ db, config, now })));
  });
}

function describeEnrollment(email: string, enrollmentUrl: string): string {
  return [
    `Give ${email} this link, by any channel but email. It sets up their authenticator app,`,
    `works once and lasts ${ENROLLMENT_LIFETIME_HOURS} hours.`,
    '',
    enrollmentUrl,
  ].join('\n');
}

export function addStaffCommands(program: Command): void {
  const emailArgument = createArgument('<email>', emailSchema, 'an email address');
  const staff = program.command('staff').description('manage the accounts of the staff pages');

  staff
    .command('add')
    .description('add a staff member and print their enrolment link')
    .addArgument(emailArgument)
    .addArgument(
      createArgument('<name>', nameSchema, `a name of 1 to ${MAX_NAME_LENGTH} characters`),
    )
    .addOption(new Option('--role <role>').choices(['agent', 'admin']).default('agent'))
    .action((email: string, name: string, { role }: { role: StaffRole }) =>
      runAsOperator(async (context) =>
        describeEnrollment(email, await addStaffMember(context, { email, name, role })),
      ),
    );

  staff
    .command('list')
    .description('print the email, role, enrolment state and name of each staff member')
    .action(() =>
      runWithDatabase(async (db) => {
        for (const { email, role, isEnrolled, name } of await listStaffMembers(db)) {
          console.log([email, role, isEnrolled ? 'enrolled' : 'not enrolled', name].join('\t'));
        }
      }),
    );

  staff
    .command('reset')
    .description("revoke a staff member's authenticator and sessions, and print a new link")
    .addArgument(emailArgument)
    .action((email: string) =>
      runAsOperator(async (context) =>
        describeEnrollment(email, await resetStaffMember(context, email)),
      ),
    );

  staff
    .command('remove')
    .description('remove a staff member and end their sessions')
    .addArgument(emailArgument)
    .action((email: string) =>
      runAsOperator(async (context) => {
        await removeStaffMember(context, email);
        return `Removed ${email}.`;
      }),
    );
}
