import {
  type DocumentNode,
  defaultFieldResolver,
  executeRootSelectionSet,
  executeSync,
  GraphQLError,
  type GraphQLFieldResolver,
  parse,
  validate,
  validateExecutionArgs,
} from 'graphql';
import { LRUCache } from 'lru-cache';
import { bulkResolvers } from './bulk.ts';
import { availablePoints, costReport, countObjects, MAX_QUERY_COST, requestedCostOf, throttledAnswer } from './cost.ts';
import { inventorySetQuantities } from './inventory.ts';
import { orderMutations } from './order-mutations.ts';
import { productMutations } from './product-mutations.ts';
import { queries } from './queries.ts';
import { schema } from './schema.ts';
import type { Visit } from './shop.ts';

const rootValue = { ...queries, ...productMutations, inventorySetQuantities, ...orderMutations, ...bulkResolvers };

/** Any one of a field's scopes opens it. */
const SCOPES_BY_FIELD: Record<string, string[]> = {
  'QueryRoot.locations': ['read_locations', 'read_inventory'],
  'QueryRoot.publications': ['read_publications'],
  'QueryRoot.product': ['read_products'],
  'QueryRoot.products': ['read_products'],
  'QueryRoot.productByIdentifier': ['read_products'],
  'QueryRoot.productVariants': ['read_products'],
  'QueryRoot.order': ['read_orders'],
  'QueryRoot.orders': ['read_orders'],
  'ProductVariant.price': ['read_products'],
  'InventoryItem.inventoryLevel': ['read_inventory'],
  'Order.fulfillmentOrders': ['read_merchant_managed_fulfillment_orders'],
  'Order.returns': ['read_returns'],
  'Mutation.productSet': ['write_products'],
  'Mutation.productVariantsBulkCreate': ['write_products'],
  'Mutation.productVariantsBulkUpdate': ['write_products'],
  'Mutation.publishablePublish': ['write_publications'],
  'Mutation.inventorySetQuantities': ['write_inventory'],
  'Mutation.fulfillmentCreate': ['write_merchant_managed_fulfillment_orders'],
  'Mutation.fulfillmentTrackingInfoUpdate': ['write_merchant_managed_fulfillment_orders'],
  'Mutation.fulfillmentEventCreate': ['write_fulfillments'],
  'Mutation.orderCancel': ['write_orders'],
};
const LEVEL_1_FIELDS = /^QueryRoot\.orders?$/;
const LEVEL_2_FIELDS = /^(Order\.(email|phone)|MailingAddress\.(name|firstName|lastName|address[12]|zip|phone))$/;

const denied = (message: string) => new GraphQLError(message, { extensions: { code: 'ACCESS_DENIED' } });

const resolveIfAllowed: GraphQLFieldResolver<unknown, Visit> = (source, args, visit, info) => {
  const { scopes, customerDataLevel } = visit.shop.switches;
  const field = `${info.parentType.name}.${info.fieldName}`;
  const needed = SCOPES_BY_FIELD[field];
  if (needed && !needed.some((scope) => scopes.includes(scope) || scopes.includes(scope.replace('read', 'write')))) {
    throw denied(`Access denied for ${info.fieldName} field. Required access: \`${needed[0]}\` access scope.`);
  }
  if (customerDataLevel < 1 && LEVEL_1_FIELDS.test(field)) {
    throw denied('This app is not approved to access the Order object. It holds protected customer data.');
  }
  if (customerDataLevel < 2 && LEVEL_2_FIELDS.test(field)) {
    throw denied(`This app is not approved to use the ${info.fieldName} field.`);
  }
  return defaultFieldResolver(source, args, visit, info);
};

const documents = new LRUCache<string, { document: DocumentNode; errors: readonly GraphQLError[] }>({
  max: 500,
  memoMethod(query) {
    const document = parse(query);
    return { document, errors: validate(schema, document) };
  },
});

interface GraphqlRequest {
  query: string;
  variables?: object | null;
  operationName?: string | null;
}

const executionOf = (visit: Visit, document: DocumentNode, variables: object | null | undefined) => ({
  schema,
  document,
  rootValue,
  contextValue: visit,
  variableValues: { ...variables },
  fieldResolver: resolveIfAllowed,
});

/** A line of a bulk operation costs nothing. */
export function runBulkLine(visit: Visit, mutation: string, variables: object): object {
  const { document, errors } = documents.memo(mutation);
  return errors.length > 0 ? { errors } : executeSync(executionOf(visit, document, variables));
}

async function run(visit: Visit, { query, variables, operationName }: GraphqlRequest, isMetered: boolean) {
  const { document, errors } = documents.memo(query);
  if (errors.length > 0) return { errors };
  const args = validateExecutionArgs({ ...executionOf(visit, document, variables), operationName });
  if (!('schema' in args)) return { errors: args };

  const cost = requestedCostOf(args);
  if (cost > MAX_QUERY_COST) {
    throw new GraphQLError(
      `Query cost is ${cost}, which exceeds the single query max cost limit (${MAX_QUERY_COST}).`,
      {
        extensions: { code: 'MAX_COST_EXCEEDED', cost, maxCost: MAX_QUERY_COST },
      },
    );
  }
  const available = availablePoints(visit);
  if (cost > available) return throttledAnswer(cost, available);
  const result = await executeRootSelectionSet(args);
  const actual = args.operation.operation === 'mutation' ? cost : Math.min(cost, countObjects(result.data));
  if (isMetered) visit.shop.bucket.spent += actual;
  return { ...result, extensions: costReport(cost, actual, availablePoints(visit)) };
}

/** The body of an HTTP 200, which is how Shopify reports a bad query too. */
export async function answerGraphql(visit: Visit, request: GraphqlRequest, isMetered: boolean): Promise<object> {
  try {
    return await run(visit, request, isMetered);
  } catch (error) {
    if (error instanceof GraphQLError) return { errors: [error] };
    throw error;
  }
}
