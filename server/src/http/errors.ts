import { ApiError, ERROR_STATUSES, invalidField } from '@reseller/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseAway } from '../infra/db.ts';

/** Undefined for a fault of ours. */
export function refusalOf(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (isDatabaseAway(error)) return new ApiError('unavailable', 'The database is not answering; try again shortly');
  // Express marks what it could not parse with a status. Its message can quote the body, so it is not passed on.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return new ApiError('too_large', 'The body is too large');
  if (error instanceof URIError) return invalidField('path', 'invalid', 'is not a valid address');
  return status < 500 ? invalidField('body', 'invalid', 'could not be read') : undefined;
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (err, req, res, _next) => {
    const refusal = refusalOf(err);
    if (!refusal && !req.socket.destroyed) log.error({ err, route: res.locals.route }, 'a request failed');
    if (res.headersSent) return void res.destroy();
    const { code, message, fields } = refusal ?? new ApiError('internal', 'Something went wrong on the server');
    if (code === 'unavailable') res.set('retry-after', '2');
    res.status(ERROR_STATUSES[code]).set('cache-control', 'no-store').json({ error: { code, message, fields } });
  };
}
