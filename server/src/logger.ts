import { type Logger, pino } from "pino";

/** Omits other properties: a PostgreSQL error's `detail` can quote a row. */
function serializeError(error: NodeJS.ErrnoException | undefined) {
  return { code: error?.code, message: error?.message, stack: error?.stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
