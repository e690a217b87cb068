import { NoResultError } from 'kysely';
import pg from 'pg';

const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];

// Connection exception, insufficient resources, operator intervention, idle transaction timeout.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25P03)/;
const DEADLOCK_SQLSTATE = '40P01';
const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503';

// node-postgres gives these errors no code.
const DRIVER_MESSAGE_PATTERN = /Connection terminated|not queryable|when trying to connect/;

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}

export function isConnectionError(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  return (
    error.syscall === 'connect' ||
    error.syscall === 'getaddrinfo' ||
    SOCKET_ERROR_CODES.includes(error.code ?? '') ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}

function hasSqlState(error: unknown, sqlState: string): boolean {
  return error instanceof pg.DatabaseError && error.code === sqlState;
}

export function isDeadlockError(error: unknown): boolean {
  return hasSqlState(error, DEADLOCK_SQLSTATE);
}

/** A row that the request had found was deleted before the request read or referenced it again. */
export function isMissingRowError(error: unknown): boolean {
  return error instanceof NoResultError || hasSqlState(error, FOREIGN_KEY_VIOLATION_SQLSTATE);
}
