import pg from 'pg';

/** SQLSTATEs: connection exception, lack of resources, shutdown, and a primary turned standby. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57P|25006)/;
const NETWORK_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** pg gives its own errors no code. */
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether a query failed because PostgreSQL is away, so that the same query may succeed later. */
export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const { code = '', message, syscall } = error;
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(code);
  return (
    syscall === 'connect' || NETWORK_ERROR_CODE.test(code) || DRIVER_ERROR_MESSAGE.test(message)
  );
}
