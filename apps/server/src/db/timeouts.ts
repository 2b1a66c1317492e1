import { Socket } from 'node:net';
import { MINUTE_MS, SECOND_MS } from '@onhand/core/durations';
import type pg from 'pg';

interface DatabaseTimeouts {
  /** The wait for a pooled or a new connection. */
  connectionMs: number;
  /** One statement, lock waits included, and one pause inside a transaction. */
  statementMs: number;
}

/** Leaves PostgreSQL the time to report its own timeout first. */
const SOCKET_TIMEOUT_FACTOR = 1.5;

/** Unlike the driver's `query_timeout`, this never returns an open transaction to the pool. */
function createSocketWithTimeout(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy());
}

export function toPoolOptions({ connectionMs, statementMs }: DatabaseTimeouts): pg.PoolConfig {
  return {
    connectionTimeoutMillis: connectionMs,
    statement_timeout: statementMs,
    idle_in_transaction_session_timeout: statementMs,
    stream: () => createSocketWithTimeout(statementMs * SOCKET_TIMEOUT_FACTOR),
  };
}

export const REQUEST_POOL_OPTIONS = toPoolOptions({
  connectionMs: 3 * SECOND_MS,
  statementMs: 10 * SECOND_MS,
});

export const JOB_POOL_OPTIONS: pg.PoolConfig = {
  ...toPoolOptions({ connectionMs: 10 * SECOND_MS, statementMs: 2 * MINUTE_MS }),
  max: 4,
};
