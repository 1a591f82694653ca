import { hash } from 'node:crypto';
import { type ArkErrors, type } from 'arktype';
import type { Request, RequestHandler, Response } from 'express';
import type { SimulatorContext } from '../../simulator.ts';
import { Refusal } from '../common/http.ts';
import { readOr } from '../common/reading.ts';
import type { Seller, State } from './state.ts';

export type Context = SimulatorContext<State>;

export const DAY_MS = 86_400_000;

export const refusal = (Message: string, status = 400) => new Refusal(status, { Message });

export const read = <T>(reader: (body: unknown) => T | ArkErrors, body: unknown): T => readOr(reader, body, refusal);

/** A JSON reviver: the platform binds `ValueId` and `valueId` alike. */
export function camelCaseKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key.replace(/^[A-Z]/, lowerCase), field]));
}

const lowerCase = (text: string) => text.toLowerCase();

/** A date that names no zone is in Turkey's. */
export const instant = type(/^\d{4}-\d\d-\d\d(T.+)?$/).pipe((text, ctx) => {
  const time = text.includes('T') ? text : `${text}T00:00`;
  return Date.parse(/(Z|\+\d\d:\d\d)$/.test(time) ? time : `${time}+03:00`) || ctx.error('a date');
});

/** A route's reply, with the warning that a wrong `user-agent` earns. */
export const answer =
  (reply: (seller: Seller, req: Request) => object): RequestHandler =>
  (req, res) => {
    const seller = callerOf(res);
    const isNamed = RegExp(`^${seller.id}(-[!-~]+)?$`).test(req.get('user-agent') ?? '');
    res.json({
      ...reply(seller, req),
      ...(!isNamed && { warningMessage: 'user-agent satıcı kimliğinizi içermelidir.' }),
    });
  };

const callerOf = (res: Response): Seller => res.locals.seller;

export const limitMessage = (rule: string, waitMs: number): string =>
  `Limit aşımı! Bu endpointe ${rule} kez atabilirsiniz. Kalan Süre: ${Math.ceil(waitMs / 1000)} saniye`;

interface Limit {
  seconds: number;
  calls?: number;
  repeatMinutes?: number;
}

export function limited({ overQuota }: Context, { seconds, calls = 1, repeatMinutes }: Limit): RequestHandler {
  return (req, res, next) => {
    const endpoint = `${callerOf(res).id} ${req.method} ${req.route.path}`;
    const fingerprint = () => hash('sha1', req.url + JSON.stringify(req.body));
    // Both are counted before either refuses, so a request that came too soon is a repeat when it is sent again.
    const repeatWaitMs = repeatMinutes && overQuota(`${endpoint} ${fingerprint()}`, 1, repeatMinutes * 60_000);
    const waitMs = overQuota(endpoint, calls, seconds * 1000);
    if (repeatWaitMs) throw refusal(limitMessage(`aynı isteği ${repeatMinutes} dakikada 1`, repeatWaitMs));
    if (waitMs) throw refusal(limitMessage(`farklı istekleri ${seconds} saniyede ${calls}`, waitMs));
    next();
  };
}
