import { text } from 'node:stream/consumers';
import { ApiError, invalidField, LIMITS } from '@reseller/core';
import type { Access, Route } from '@reseller/core/api';
import express, { type Request, type RequestHandler, type Response, type Router } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Context } from '../infra/context.ts';
import { sendFile } from './files.ts';
import type { FileReply, Handlers, Role, SignedInUser } from './handlers.ts';
import { type ListedRoute, routeList } from './route-list.ts';
import { type Shape, validator } from './validation.ts';

export interface Gatekeepers {
  authenticate(token: string | undefined): Promise<SignedInUser>;
  logStaffAction<T>(user: SignedInUser, action: Route, input: object, act: () => Promise<T>): Promise<T>;
}

const ROLES: Record<Exclude<Access, 'public'>, Role[]> = {
  signedIn: ['reseller', 'customer', 'staff'],
  member: ['reseller', 'customer'],
  reseller: ['reseller'],
  staff: ['staff'],
};

/** Express's own parser reads an oversized body to its end before it refuses it. */
async function* readBytes(req: Request, mostBytes: number): AsyncIterable<Buffer> {
  const tooLarge = () => new ApiError('too_large', `The body is larger than ${mostBytes / 1e6} MB`);
  if (Number(req.headers['content-length']) > mostBytes) throw tooLarge();
  let bytes = 0;
  for await (const chunk of req.iterator({ destroyOnReturn: false })) {
    bytes += chunk.length;
    if (bytes > mostBytes) throw tooLarge();
    yield chunk;
  }
}

async function readJson(req: Request): Promise<unknown> {
  const body = await text(readBytes(req, LIMITS.jsonBodyBytes));
  try {
    return JSON.parse(body || '{}');
  } catch {
    // The parser's message can quote the body, and with it a password.
    throw invalidField('body', 'invalid', 'must be a JSON object');
  }
}

function readIdempotencyKey(req: Request): string {
  const key = req.get('idempotency-key');
  if (key && key.length <= 200) return key;
  throw invalidField('Idempotency-Key', key ? 'too_long' : 'required', 'must be a header of 1 to 200 characters');
}

function rateLimit(perMinute: number): (caller: string) => Promise<unknown> {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return (caller) =>
    limiter.consume(caller).catch(() => {
      throw new ApiError('too_many_requests', `This can be done ${perMinute} times a minute`);
    });
}

/** Every API request takes this path: who is it, may they, is the input right, then the feature's handler. */
function serve(ctx: Context, spec: ListedRoute, handle: (ctx: Context, call: never) => unknown, gates: Gatekeepers) {
  const readParams = spec.path.includes('{')
    ? validator({ type: 'object', properties: spec.params }, 'path')
    : undefined;
  const readQuery = spec.query && validator(spec.query as Shape, 'query');
  const readBody = spec.body && validator(spec.body as Shape, 'body');
  const limit = spec.perMinute ? rateLimit(spec.perMinute) : undefined;
  const isLogged = spec.access === 'staff' && spec.method !== 'get';
  const isFile = 'contentMediaType' in spec.reply;
  const isEmpty = Object.keys((spec.reply as Shape).properties ?? {}).length === 0;

  async function admit(req: Request): Promise<SignedInUser | undefined> {
    if (spec.access === 'public') return undefined;
    const user = await gates.authenticate(req.headers.authorization?.match(/^Bearer (.+)/i)?.[1]);
    if (!ROLES[spec.access].includes(user.role))
      throw new ApiError('forbidden', `A ${user.role} account cannot do this`);
    return user;
  }

  return async (req: Request, res: Response) => {
    res.locals.route = spec.route;
    const user = await admit(req);
    const clientAddress = () => req.ip ?? '';
    if (limit) await limit(user?.id ?? clientAddress());
    const input = {
      params: readParams?.(req.params),
      query: readQuery?.(req.query),
      body: readBody?.(await readJson(req)),
    };
    const call = {
      ...input,
      user,
      clientAddress,
      upload: spec.uploadBytes && readBytes(req, spec.uploadBytes),
      idempotencyKey: spec.idempotent && readIdempotencyKey(req),
    };
    const act = async () => handle(ctx, call as never);
    const reply = await (isLogged && user ? gates.logStaffAction(user, spec.route, input, act) : act());
    if (isFile) return sendFile(res, reply as FileReply);
    const json = Buffer.from(isEmpty ? '{}' : JSON.stringify(reply));
    res.writeHead(spec.status ?? 200, {
      'content-type': 'application/json; charset=utf-8',
      'content-length': json.length,
      'cache-control': 'no-store',
    });
    res.end(json);
  };
}

const firstSegment = (path: string) => path.split('/', 2)[1]?.toLowerCase();

/** Express tries routes one by one, so each resource gets a short router of its own. */
export function apiRouter(ctx: Context, handlers: Handlers, gates: Gatekeepers): RequestHandler {
  const routers = new Map<string | undefined, Router>();
  // `/orders/counts` must be tried before `/orders/{id}`, and `{` sorts after every letter.
  for (const spec of routeList.toSorted((a, b) => (a.path < b.path ? -1 : 1))) {
    const handle = handlers[spec.route];
    const router = routers.get(firstSegment(spec.path)) ?? express.Router();
    routers.set(firstSegment(spec.path), router);
    if (handle) router[spec.method](spec.path.replace(/\{(\w+)\}/g, ':$1'), serve(ctx, spec, handle, gates));
  }
  return (req, res, next) => {
    const router = routers.get(firstSegment(req.path));
    return router ? router(req, res, next) : next();
  };
}
