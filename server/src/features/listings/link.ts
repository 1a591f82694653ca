import type { Context } from '../../infra/context.ts';
import type { Connector, Shop } from '../../platforms/connector.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { type Connection, loadConnections, shopOf, withoutKeys } from '../integrations/index.ts';

/** All that a call to a connection's platform needs. */
export interface Link {
  connection: Connection;
  connector: Connector;
  shop: Shop;
}

export const linkOf = (ctx: Context, connection: Connection, { urgent = false } = {}): Link => ({
  connection,
  connector: connection.connector,
  shop: shopOf(ctx, connection, { urgent }),
});

/** Those that have been removed are left out. */
export async function loadConnectionsById(ctx: Context, ids: string[]): Promise<Map<string, Connection>> {
  const connections = ids.length > 0 ? await loadConnections(ctx, ids) : [];
  return new Map(connections.map((connection) => [connection.id, connection]));
}

/** A call's answer, or its failure as a value whose words are fit to store. */
export async function ask<T>({ connection }: Link, call: T): Promise<Awaited<T> | PlatformError> {
  try {
    return await call;
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    return new PlatformError(error.kind, withoutKeys(connection, error.message), error.retryAfterMs);
  }
}
