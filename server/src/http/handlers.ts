import type { BodyOf, ParamsOf, QueryOf, ReplyOf, Route, SpecOf } from '@reseller/core/api';
import type { Router } from 'express';
import type { Context, Job } from '../infra/context.ts';

export type Role = 'reseller' | 'customer' | 'staff';

export interface SignedInUser {
  id: string;
  role: Role;
  sessionId: string;
}

/** What a handler is given: all of it validated, and `user` allowed by the route's access rule. */
export interface Call<R extends Route> {
  user: SpecOf<R>['access'] extends 'public' ? undefined : SignedInUser;
  params: ParamsOf<R>;
  query: QueryOf<R>;
  body: BodyOf<R>;
  /** Throws once it passes the route's limit. */
  upload: SpecOf<R> extends { uploadBytes: number } ? AsyncIterable<Buffer> : undefined;
  idempotencyKey: SpecOf<R> extends { idempotent: true } ? string : undefined;
  clientAddress(): string;
}

export interface FileReply {
  contentType: string;
  /** A file that is missing from the disk is answered with 404. */
  content: { path: string } | string | Buffer | AsyncIterable<string | Buffer>;
  /** Offers it as a download. */
  filename?: string;
  /** For public content whose address changes when it does. */
  cacheForever?: boolean;
}

type Answer<R extends Route> =
  ReplyOf<R> extends Blob ? FileReply : keyof ReplyOf<R> extends never ? unknown : ReplyOf<R>;

export type Handlers = { [R in Route]?: (ctx: Context, call: Call<R>) => Answer<R> | Promise<Answer<R>> };

/** What a feature plugs into the server, from its `feature.ts`. Other features use its `index.ts` instead. */
export interface Feature {
  routes?: Handlers;
  jobs?: Job<never>[];
  /** Pages and callbacks outside the API, which parse their own bodies. */
  pages?(ctx: Context): Router;
  /** Runs in each worker process, and returns what stops it. */
  startWorker?(ctx: Context): () => void | Promise<void>;
}
