import { type Logger, pino } from 'pino';

/** Errors are cut down to these fields: a database error's `detail` and `parameters` can hold a row's values. */
function serializeError(error: NodeJS.ErrnoException) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export const createLog = (level: string, destination?: pino.DestinationStream): Logger =>
  pino({ level, serializers: { err: serializeError } }, destination ?? pino.destination({ sync: false }));
