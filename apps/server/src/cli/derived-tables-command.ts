import type { Command } from 'commander';
import { systemClock } from '../adapters/system-clock';
import { OperatorError } from '../lib/operator-error';
import { checkDerivedTables } from './derived-tables';
import { runWithDatabase } from './run-with-database';

const MAX_PRINTED_ID_COUNT = 20;

export function addDerivedTablesCommand(program: Command): void {
  program
    .command('derived-tables')
    .description('compare XP, stack entries and counts with a fresh recalculation')
    .option('--rebuild', 'also correct the rows that differ', false)
    .action(({ rebuild }: { rebuild: boolean }) =>
      runWithDatabase(async (db) => {
        const options = { now: systemClock.now(), shouldRebuild: rebuild };
        const { candidateIds, countRowCount } = await checkDerivedTables(db, options);
        if (candidateIds.length === 0 && countRowCount === 0) {
          return console.log('The derived tables are correct.');
        }

        console.log(`CVs that differ: ${candidateIds.length}`);
        for (const id of candidateIds.slice(0, MAX_PRINTED_ID_COUNT)) console.log(`  ${id}`);
        console.log(`Counts that differ: ${countRowCount}`);
        if (!rebuild) throw new OperatorError('Run this command with --rebuild to correct them.');
        console.log('The derived tables are rebuilt.');
      }),
    );
}
