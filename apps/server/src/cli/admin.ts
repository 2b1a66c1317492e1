import { Command } from 'commander';
import { migrateDatabase } from '../db/migrate';
import { exitWithError } from '../lib/operator-error';
import { addDerivedTablesCommand } from './derived-tables-command';
import { runWithConnection } from './run-with-database';
import { addStaffCommands } from './staff-commands';
import { addXpCommands } from './xp-commands';

const program = new Command('npm run admin --');

program
  .command('migrate')
  .description('migrate the database and load the catalogue; safe to repeat')
  .action(async () => {
    await runWithConnection(migrateDatabase);
    console.log('The database is up to date.');
  });
addDerivedTablesCommand(program);
addXpCommands(program);
addStaffCommands(program);

program.parseAsync().catch(exitWithError);
