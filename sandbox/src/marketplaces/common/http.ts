import type { ErrorRequestHandler, Request } from 'express';

export function basicAuthOf(req: Request): { user: string; password: string } | undefined {
  const encoded = /^Basic (\S+)$/i.exec(req.get('authorization') ?? '')?.[1];
  const [user, ...rest] = Buffer.from(encoded ?? '', 'base64')
    .toString()
    .split(':');
  return user && rest.length > 0 ? { user, password: rest.join(':') } : undefined;
}

/** A query parameter; repeats are joined by commas, and an empty one counts as absent. */
export const queryText = (req: Request, name: string): string | undefined => String(req.query[name] ?? '') || undefined;

/** A whole, non-negative query parameter, else undefined. */
export function queryNumber(req: Request, name: string): number | undefined {
  const text = queryText(req, name) ?? '';
  return /^\d+$/.test(text) ? Number(text) : undefined;
}

/** Thrown by a route to answer with the platform's own error: text is sent as it is, anything else as JSON. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: unknown;

  constructor(status: number, body: unknown) {
    super(`Refused with ${status}`);
    this.status = status;
    this.body = body;
  }
}

/** Goes last on a simulator's router. */
export const answerRefusal: ErrorRequestHandler = (error, _req, res, next) => {
  if (!(error instanceof Refusal)) return next(error);
  res.status(error.status).send(error.body);
};
