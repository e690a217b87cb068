import pg from 'pg';

const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];

// Connection exception, insufficient resources, operator intervention, idle transaction timeout.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25P03)/;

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
