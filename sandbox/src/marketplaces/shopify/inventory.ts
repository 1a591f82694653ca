import { hash } from 'node:crypto';
import { GraphQLError, type GraphQLResolveInfo, getDirectiveValues } from 'graphql';
import { LOCATION, newId, type Shop, type UserError, type Variant, type Visit } from './shop.ts';

const KEY_LIFE_MS = 86_400_000;
const REASONS = ['correction', 'cycle_count_available', 'damaged', 'other', 'received', 'restock', 'shrinkage'];

interface StockInput {
  name: string;
  reason: string;
  quantities: { inventoryItemId: string; locationId: string; quantity: number; changeFromQuantity?: number | null }[];
}

const refused = (code: string, message: string, field: UserError['field']) => ({
  userErrors: [{ code, message, field }],
});

function setQuantities(shop: Shop, { name, reason, quantities }: StockInput): object {
  if (name !== 'available' && name !== 'on_hand') {
    return refused('INVALID_NAME', 'The name must be available or on_hand.', ['input', 'name']);
  }
  if (!REASONS.includes(reason)) return refused('INVALID_REASON', 'The reason is invalid.', ['input', 'reason']);
  const userErrors: UserError[] = [];
  const deltas = new Map<Variant, number>();
  for (const [index, { inventoryItemId, locationId, quantity, changeFromQuantity }] of quantities.entries()) {
    const refuse = (code: string, message: string, field: string) =>
      userErrors.push({ code, message, field: ['input', 'quantities', index, field] });
    const variant = shop.variantsByItem.get(inventoryItemId);
    if (!variant) {
      refuse('INVALID_INVENTORY_ITEM', 'The specified inventory item could not be found.', 'inventoryItemId');
      continue;
    }
    const current = variant.stock + (name === 'on_hand' ? variant.committed : 0);
    if (locationId !== LOCATION.id) refuse('INVALID_LOCATION', 'The location could not be found.', 'locationId');
    else if (quantity < 0) refuse('INVALID_QUANTITY_NEGATIVE', "The quantity can't be negative.", 'quantity');
    else if (deltas.has(variant)) {
      refuse('NO_DUPLICATE_INVENTORY_ITEM_ID_GROUP_ID_PAIR', 'The item is named twice.', 'inventoryItemId');
    } else if ((changeFromQuantity ?? current) !== current) {
      refuse('CHANGE_FROM_QUANTITY_STALE', 'The quantity has changed since it was read.', 'changeFromQuantity');
    } else deltas.set(variant, quantity - current);
  }
  if (userErrors.length > 0) return { userErrors };

  for (const [variant, delta] of deltas) variant.stock += delta;
  const changes = [...deltas]
    .filter(([, delta]) => delta !== 0)
    .map(([{ inventoryItemId, sku, tracked }, delta]) => ({
      name,
      delta,
      item: { id: inventoryItemId, sku, tracked },
    }));
  const group = changes.length > 0 ? { id: newId(shop, 'InventoryAdjustmentGroup'), changes } : null;
  return { inventoryAdjustmentGroup: group, userErrors };
}

function idempotencyKeyOf({ schema, fieldNodes: [field], variableValues }: GraphQLResolveInfo): string {
  const directive = schema.getDirective('idempotent');
  const key = directive && field && getDirectiveValues(directive, field, variableValues)?.key;
  if (key) return String(key);
  throw new GraphQLError('The @idempotent directive is required for this mutation but was not provided.', {
    extensions: { code: 'BAD_REQUEST' },
  });
}

export function inventorySetQuantities({ input }: { input: StockInput }, visit: Visit, info: GraphQLResolveInfo) {
  const { shop, clock } = visit;
  const key = idempotencyKeyOf(info);
  if (input.quantities.some(({ changeFromQuantity }) => changeFromQuantity === undefined)) {
    throw new GraphQLError('InventoryQuantityInput must include the following argument: changeFromQuantity', {
      extensions: { code: 'INVALID_FIELD_ARGUMENTS' },
    });
  }
  for (const [oldKey, { at }] of shop.stockWrites) {
    if (clock.now() - at < KEY_LIFE_MS) break;
    shop.stockWrites.delete(oldKey);
  }
  const inputHash = hash('sha256', JSON.stringify(input));
  const write = shop.stockWrites.get(key) ?? { at: clock.now(), inputHash, payload: setQuantities(shop, input) };
  shop.stockWrites.set(key, write);
  if (write.inputHash === inputHash) return write.payload;
  return refused('IDEMPOTENCY_KEY_PARAMETER_MISMATCH', 'The key was already used with other parameters.', null);
}
