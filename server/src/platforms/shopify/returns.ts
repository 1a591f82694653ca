import { type } from 'arktype';
import type { RemoteReturn } from '../orders.ts';
import { allPagesOf, graphql, PageInfo, type ShopifyShop } from './client.ts';
import { changedSince, GOODS, Goods, goodsOf, numberOf } from './orders.ts';

const RETURNED_ORDERS = `query ReturnedOrders($search: String!, $after: String) {
  orders(first: 100, after: $after, query: $search, sortKey: UPDATED_AT) {
    pageInfo { hasNextPage endCursor } nodes { id name returnStatus } }
}`;
const ReturnedOrders = type({
  orders: { pageInfo: PageInfo, nodes: type({ id: 'string', name: 'string', returnStatus: 'string' }).array() },
});

const RETURNS = `query Returns($id: ID!, $after: String) {
  order(id: $id) { returns(first: 3, after: $after) { pageInfo { hasNextPage endCursor }
    nodes { id status returnLineItems(first: 50) { nodes { quantity returnReasonNote
      ... on ReturnLineItem { fulfillmentLineItem { lineItem { ${GOODS} } } } } } } } }
}`;
const Return = type({
  id: 'string',
  status: 'string',
  returnLineItems: {
    nodes: type({
      quantity: 'number',
      returnReasonNote: 'string',
      'fulfillmentLineItem?': { lineItem: Goods },
    }).array(),
  },
});
const Returns = type({ order: { returns: { pageInfo: PageInfo, nodes: Return.array() } } });

const STATUSES: Record<string, RemoteReturn['status']> = {
  CLOSED: 'accepted',
  CANCELED: 'withdrawn',
  DECLINED: 'withdrawn',
};

export async function readReturns(shop: ShopifyShop, since: Date): Promise<RemoteReturn[]> {
  const search = `${changedSince(since)} -return_status:no_return`;
  const orders = await allPagesOf(async (after) => {
    const data = await graphql(shop, ReturnedOrders, { query: RETURNED_ORDERS, variables: { search, after } });
    return data.orders;
  });
  const claims: RemoteReturn[] = [];
  // Shopify ignores a filter that it does not know, so this one is applied here too.
  for (const { id, name } of orders.filter(({ returnStatus }) => returnStatus !== 'NO_RETURN')) {
    const returns = await allPagesOf(async (after) => {
      const { order } = await graphql(shop, Returns, { query: RETURNS, variables: { id, after } });
      return order.returns;
    });
    claims.push(...returns.map((claim) => toReturn(numberOf(name), claim)));
  }
  return claims;
}

function toReturn(orderNumber: string, { id, status, returnLineItems }: typeof Return.infer): RemoteReturn {
  return {
    id,
    orderNumber,
    status: STATUSES[status] ?? 'open',
    reason: returnLineItems.nodes.find((line) => line.returnReasonNote)?.returnReasonNote ?? '',
    lines: returnLineItems.nodes.map((line) => ({
      ...(line.fulfillmentLineItem && goodsOf(line.fulfillmentLineItem.lineItem)),
      qty: line.quantity,
    })),
    handle: {},
  };
}
