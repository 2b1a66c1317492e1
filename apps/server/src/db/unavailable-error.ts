import pg from 'pg';

/**
 * SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, statement timeout), then a
 * read-only server during a failover, and the timeout of an idle transaction.
 */
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25006|25P03)/;
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** The driver's own connection errors have no code. */
const DRIVER_ERROR_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** True if PostgreSQL is down, unreachable or saturated, so that a later retry can succeed. */
export function isDatabaseUnavailableError(error: NodeJS.ErrnoException): boolean {
  const { code = '', syscall, message } = error;
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(code);
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODES.includes(code) ||
    DRIVER_ERROR_MESSAGE.test(message)
  );
}
