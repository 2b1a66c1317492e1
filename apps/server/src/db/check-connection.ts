import { sql } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../lib/operator-error';
import type { Database } from './database';

const MIN_MAJOR_VERSION = 15;

export async function checkConnection(db: Database): Promise<void> {
  const { rows } = await sql<{ major_version: number }>`
    select current_setting('server_version_num')::int / 10000 as major_version`
    .execute(db)
    .catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(describeConnectionError(error), { cause: error });
    });

  const majorVersion = rows[0]?.major_version ?? 0;
  if (majorVersion < MIN_MAJOR_VERSION) {
    throw new OperatorError(
      `DATABASE_URL points to PostgreSQL ${majorVersion}; use ${MIN_MAJOR_VERSION} or later.`,
    );
  }
}

function describeConnectionError(error: NodeJS.ErrnoException): string {
  // The driver raises SASL errors itself, such as for a missing password.
  if (error instanceof pg.DatabaseError || error.message.startsWith('SASL')) {
    return `PostgreSQL refused the login (${error.message}). Check the user, password and database in DATABASE_URL.`;
  }
  return `PostgreSQL is unreachable (${error.code ?? error.message}). Start it, or set DATABASE_URL to its address.`;
}
