import { ApiError, notFound } from '@reseller/core';
import type { FileReply } from '../../http/handlers.ts';
import type { Context } from '../../infra/context.ts';
import { findConnection, reportFailure, shopOf } from '../integrations/index.ts';
import { loadLinkedOrder, partsOf } from './sale.ts';

/** An order that was split has a label for each package. ZPL labels print one after another; a PDF is the first's. */
export async function labelOf(ctx: Context, orderId: string): Promise<FileReply> {
  const linked = await loadLinkedOrder(ctx, orderId);
  if (!linked) throw notFound('marketplace order');
  const { sale, order } = linked;
  const connection = await findConnection(ctx, sale.userId, sale.platform);
  if (connection?.shopId !== sale.shopId)
    throw new ApiError('not_connected', "This order's shop is no longer connected");

  const parcels = new Map(partsOf(sale, order).map((part) => [part.trackingNo ?? part.id, part]));
  const labels = await Array.fromAsync(parcels.values(), (part) =>
    connection.connector.label?.(shopOf(ctx, connection), part),
  ).catch(async (error) => {
    throw new ApiError('platform_failed', await reportFailure(ctx, connection, error));
  });
  const found = labels.filter((label) => label !== undefined);
  const [first] = found;
  if (!first) throw notFound('label on the platform');
  return {
    contentType: first.format === 'pdf' ? 'application/pdf' : 'application/octet-stream',
    filename: `label-${order.number}.${first.format}`,
    content: first.format === 'pdf' ? first.bytes : Buffer.concat(found.map(({ bytes }) => bytes)),
  };
}
