const SOCKET_ERROR_CODE =
  /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;

/** Connection exception, insufficient resources, operator intervention, read-only standby. */
const TRANSIENT_SQL_STATE = /^((08|53|57)\w{3}|25006)$/;

/** node-postgres gives these errors no code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout (exceeded|expired))|is not queryable$/;

/** Returns whether `error` or one of its causes means that the database cannot serve for now. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    SOCKET_ERROR_CODE.test(code) ||
    TRANSIENT_SQL_STATE.test(code) ||
    DRIVER_MESSAGE.test(error.message) ||
    isConnectionError(error.cause)
  );
}
