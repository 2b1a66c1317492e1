import { randomBytes } from 'node:crypto';
import {
  createNamedDatabase,
  dropNamedDatabase,
  getDatabaseUrl,
} from '../../apps/server/dev/postgres-server';
import { runAdminCommand } from './built-programs';

/** Migrates one database per run, for every test to clone. Workers inherit its name. */
export default async function setUpTemplateDatabase(): Promise<() => Promise<void>> {
  const name = `onhand_e2e_template_${randomBytes(4).toString('hex')}`;
  await createNamedDatabase(name);
  await runAdminCommand({ DATABASE_URL: getDatabaseUrl(name) }, ['migrate']);
  process.env.TEMPLATE_DATABASE_NAME = name;
  return () => dropNamedDatabase(name);
}
