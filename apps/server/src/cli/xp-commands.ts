import { MAX_RULE_POINTS, XP_RULE_KEYS, type XpRules } from '@onhand/core/cv/xp';
import { type Command, InvalidArgumentError } from 'commander';
import { systemClock } from '../adapters/system-clock';
import { recordAuditEntry } from '../features/staff/audit/audit-log';
import {
  queueRecalculation,
  recalculateAllCandidates,
  retuneXpRules,
} from '../features/xp/recalculate-all';
import { loadXpRules } from '../features/xp/rules';
import { runWithDatabase } from './run-with-database';

/** A multiple of the batch size, since progress is reported once per batch. */
const PROGRESS_INTERVAL_COUNT = 6000;

function collectRuleChange(argument: string, changes: Partial<XpRules> = {}): Partial<XpRules> {
  const [, keyText, pointsText] = /^(\w+)=(\d+)$/.exec(argument) ?? [];
  const key = XP_RULE_KEYS.find((ruleKey) => ruleKey === keyText);
  const points = Number(pointsText);
  if (!key || points > MAX_RULE_POINTS) {
    throw new InvalidArgumentError(
      `Expected key=points, with points from 0 to ${MAX_RULE_POINTS} and key one of: ${XP_RULE_KEYS.join(', ')}.`,
    );
  }
  return { ...changes, [key]: points };
}

function printProgress(processedCount: number): void {
  if (processedCount % PROGRESS_INTERVAL_COUNT === 0) console.log(`${processedCount} CVs so far`);
}

export function addXpCommands(program: Command): void {
  program
    .command('xp-rules')
    .description('print the current XP rules')
    .action(() =>
      runWithDatabase(async (db) => {
        const rules = await loadXpRules(db);
        for (const key of XP_RULE_KEYS) console.log(`${key}=${rules[key]}`);
      }),
    );

  program
    .command('retune')
    .description('change XP rules, then recalculate every CV; safe to repeat')
    .argument('[key=points...]', 'for example motivation=60 skills=30', collectRuleChange)
    .action((changes: Partial<XpRules>) =>
      runWithDatabase(async (db) => {
        await db.transaction().execute(async (transaction) => {
          const details = await retuneXpRules(transaction, changes);
          await recordAuditEntry(
            { db: transaction, now: systemClock.now() },
            { action: 'xp.rules_changed', details },
          );
          // The servers share the batches, and finish them if this process is killed.
          await queueRecalculation(transaction, systemClock.now());
        });
        await recalculateAllCandidates({ db, clock: systemClock }, printProgress);
        console.log('Every CV is recalculated.');
      }),
    );
}
