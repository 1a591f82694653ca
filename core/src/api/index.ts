import type { Static, TSchema } from 'typebox';
import type { PlatformId } from '../platforms.ts';
import { accountRoutes } from './accounts.ts';
import { catalogRoutes } from './catalog.ts';
import { importRoutes } from './imports.ts';
import { integrationRoutes } from './integrations.ts';
import { listingRoutes } from './listings.ts';
import { mappingRoutes } from './mappings.ts';
import { memberRoutes } from './members.ts';
import { messageRoutes } from './messages.ts';
import { moneyRoutes } from './money.ts';
import { operationRoutes } from './operations.ts';
import { orderSyncRoutes } from './order-sync.ts';
import { orderRoutes } from './orders.ts';
import { pricingRoutes } from './pricing.ts';
import { storeRoutes } from './store.ts';
import { topUpRoutes } from './topups.ts';

export type { Access, RouteSpec } from './shapes.ts';

/** Every route under `/api/v1`. The server, both clients and the OpenAPI document all follow this one statement. */
export const ROUTES = {
  ...accountRoutes,
  ...memberRoutes,
  ...catalogRoutes,
  ...storeRoutes,
  ...orderRoutes,
  ...orderSyncRoutes,
  ...moneyRoutes,
  ...topUpRoutes,
  ...messageRoutes,
  ...integrationRoutes,
  ...pricingRoutes,
  ...listingRoutes,
  ...mappingRoutes,
  ...importRoutes,
  ...operationRoutes,
};

export type Route = keyof typeof ROUTES;
export type SpecOf<R extends Route> = (typeof ROUTES)[R];

type PartOf<R extends Route, Part extends string> =
  SpecOf<R> extends Record<Part, infer Schema extends TSchema> ? Static<Schema> : undefined;

type ParamNames<Path extends string> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParamNames<Rest>
  : never;

export type ParamsOf<R extends Route> = { [Name in ParamNames<R>]: Name extends 'platform' ? PlatformId : string };
export type QueryOf<R extends Route> = PartOf<R, 'query'>;
export type BodyOf<R extends Route> = PartOf<R, 'body'>;
export type ReplyOf<R extends Route> = PartOf<R, 'reply'>;
export type ItemOf<R extends Route> = ReplyOf<R> extends { items: (infer Item)[] } ? Item : never;
