import {
  type FieldNode,
  GraphQLError,
  type GraphQLNamedType,
  getArgumentValues,
  getNamedType,
  isInterfaceType,
  isObjectType,
  Kind,
  type SelectionSetNode,
  type ValidatedExecutionArgs,
} from 'graphql';
import type { Clock } from '../../clock.ts';
import type { Visit } from './shop.ts';

export const MAX_QUERY_COST = 1000;
const BUCKET_POINTS = 2000;
const POINTS_PER_SECOND = 100;
const MUTATION_COST = 10;
const MAX_LIST_LENGTH = 250;

const lengthOf = (value: unknown): number => (Array.isArray(value) ? value.length : 0);

const childrenOf = (value: unknown): unknown[] => (value && typeof value === 'object' ? Object.values(value) : []);

function refuseLongLists(value: unknown): void {
  if (lengthOf(value) > MAX_LIST_LENGTH) {
    const message = `The input array size of ${lengthOf(value)} is greater than the maximum allowed of 250.`;
    throw new GraphQLError(message, { extensions: { code: 'MAX_INPUT_SIZE_EXCEEDED' } });
  }
  childrenOf(value).forEach(refuseLongLists);
}

function pageSizeOf({ first }: Record<string, unknown>): number {
  if (typeof first !== 'number') throw new GraphQLError('you must provide one of first or last');
  if (first < 0 || first > MAX_LIST_LENGTH) throw new GraphQLError('first must be between 0 and 250');
  return first;
}

/** What an operation may cost at most, from its text alone. It throws for a page or list beyond Shopify's caps. */
export function requestedCostOf({ schema, operation, fragmentDefinitions, variableValues }: ValidatedExecutionArgs) {
  function fieldCost(parent: GraphQLNamedType, node: FieldNode): number {
    const field = isObjectType(parent) || isInterfaceType(parent) ? parent.getFields()[node.name.value] : undefined;
    if (!field || !node.selectionSet || field.name === 'pageInfo') return 0;
    const args = getArgumentValues(field, node, variableValues);
    refuseLongLists(args);
    const fieldType = getNamedType(field.type);
    const inside = selectionCost(fieldType, node.selectionSet);
    if (parent === schema.getMutationType()) {
      const { variants, files }: Record<string, unknown> = Object(args.input);
      return Math.ceil(MUTATION_COST + 0.2 * lengthOf(variants) + 1.9 * lengthOf(files));
    }
    if (fieldType.name.endsWith('Connection')) return 2 + pageSizeOf(args) * inside;
    return field.name === 'edges' ? inside : (lengthOf(args.ids) || 1) * (1 + inside);
  }

  function selectionCost(parent: GraphQLNamedType | null | undefined, { selections }: SelectionSetNode): number {
    const costs = selections.map((selection) => {
      if (selection.kind === Kind.FIELD) return parent ? fieldCost(parent, selection) : 0;
      const fragment = selection.kind === Kind.INLINE_FRAGMENT ? selection : fragmentDefinitions[selection.name.value];
      const condition = fragment?.typeCondition?.name.value;
      return fragment ? selectionCost(condition ? schema.getType(condition) : parent, fragment.selectionSet) : 0;
    });
    return costs.reduce((sum, cost) => sum + cost, 0);
  }

  return selectionCost(schema.getRootType(operation.operation), operation.selectionSet);
}

/** What a query cost in the end: a point for each object in its answer. */
export function countObjects(value: unknown): number {
  const own = value && typeof value === 'object' && !Array.isArray(value) ? 1 : 0;
  return childrenOf(value).reduce((sum: number, child) => sum + countObjects(child), own);
}

/** Points per real second, so that a wait worked out from an answer is right at any speed of the sandbox. */
const restoreRateOf = (clock: Clock): number => (POINTS_PER_SECOND * 1000) / clock.scaled(1000);

export function availablePoints({ shop: { bucket }, clock }: Visit): number {
  const now = clock.now();
  bucket.spent = Math.max(0, bucket.spent - ((now - bucket.at) / 1000) * restoreRateOf(clock));
  bucket.at = now;
  return Math.floor(BUCKET_POINTS - bucket.spent);
}

export function costReport(requested: number, actual: number | null, currentlyAvailable: number) {
  const throttleStatus = { maximumAvailable: BUCKET_POINTS, currentlyAvailable, restoreRate: POINTS_PER_SECOND };
  return { cost: { requestedQueryCost: requested, actualQueryCost: actual, throttleStatus } };
}

export const throttledAnswer = (requested: number, available: number) => ({
  errors: [{ message: 'Throttled', extensions: { code: 'THROTTLED' } }],
  extensions: costReport(requested, null, available),
});
