import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { NextFunction, Request, Response } from 'express';
import type { Marketplace } from './simulator.ts';

/**
 * `hang` never answers and does nothing; `hang-after` does the work and never answers; `slow` answers late;
 * `html` is a gateway's error page; `lose-batch` is acted out by the marketplace itself. `repeat` lists each row of
 * its answer twice, the second time backwards. `reorder` drops the connection, and does the work late, behind newer calls.
 */
export const FAULT_KINDS = [
  'throttle',
  'hang',
  'hang-after',
  'slow',
  'error',
  'html',
  'lose-batch',
  'repeat',
  'reorder',
] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  times: number;
  /** A regular expression over `METHOD /path`. Every call when absent. */
  match?: string;
  delayMs?: number;
}

const GATEWAY_PAGE = '<html><head><title>502 Bad Gateway</title></head><body><h1>Bad Gateway</h1></body></html>';

/** Doubles the outermost lists of a reply. */
function withRowsRepeated(reply: unknown): unknown {
  if (Array.isArray(reply)) return [...reply, ...reply.toReversed()];
  if (reply?.constructor !== Object) return reply;
  return Object.fromEntries(Object.entries(reply).map(([name, value]) => [name, withRowsRepeated(value)]));
}

/** Hands the call to this same sandbox again after a while, as a gateway that had queued it would. */
async function deliverLate(req: Request, delayMs: number): Promise<void> {
  const { localAddress: host, localPort: port } = req.socket;
  const body = await buffer(req);
  req.socket.destroy();
  await sleep(delayMs, undefined, { ref: false });
  request({ host, port, method: req.method, path: req.originalUrl, headers: req.headers }, (reply) => reply.resume())
    .on('error', () => {})
    .end(body);
}

/** The faults waiting for each seller of one marketplace, and a count of the calls that each has made. */
export class Faults {
  readonly #waiting = new Map<string, Fault[]>();
  readonly #calls = new Map<string, Record<string, number>>();

  add(sellerId: string, fault: Fault): void {
    this.#waiting.set(sellerId, [...(this.#waiting.get(sellerId) ?? []), fault]);
  }

  clear(sellerId: string): void {
    this.#waiting.delete(sellerId);
  }

  callsOf(sellerId: string): Record<string, number> {
    return this.#calls.get(sellerId) ?? {};
  }

  take(sellerId: string, applies: (fault: Fault) => boolean): Fault | undefined {
    const fault = this.#waiting.get(sellerId)?.find((candidate) => candidate.times > 0 && applies(candidate));
    if (fault) fault.times--;
    return fault;
  }

  middleware(marketplace: Marketplace) {
    return (req: Request, res: Response, next: NextFunction): void => {
      const sellerId = marketplace.sellerOf(req, res.locals.host);
      if (sellerId === undefined) return void next();
      const call = `${req.method} ${req.path}`;
      this.#count(sellerId, call.replace(/\/[^/]*\d[^/]*\d[^/]*\d[^/]*/g, '/*'));
      const fault = this.take(sellerId, ({ kind, match }) => kind !== 'lose-batch' && RegExp(match ?? '').test(call));
      switch (fault?.kind) {
        case 'hang':
          return;
        case 'throttle':
          return void marketplace.throttle(req, res);
        case 'error':
          return void res.sendStatus(500);
        case 'html':
          return void res.status(502).type('html').send(GATEWAY_PAGE);
        case 'slow':
          return void setTimeout(next, fault.delayMs ?? 1000).unref();
        case 'reorder':
          return void deliverLate(req, fault.delayMs ?? 1000).catch(next);
        case 'repeat': {
          const json = res.json.bind(res);
          res.json = (reply) => json(withRowsRepeated(reply));
          break;
        }
        case 'hang-after':
          res.end = () => res;
      }
      next();
    };
  }

  #count(sellerId: string, call: string): void {
    const calls = this.callsOf(sellerId);
    calls[call] = (calls[call] ?? 0) + 1;
    this.#calls.set(sellerId, calls);
  }
}
