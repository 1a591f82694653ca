import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startWorld } from '../../../test/support/world.ts';
import { auditBooks } from './index.ts';

const world = await startWorld({ worker: false });
const reseller = await world.reseller({ balance: '500' });
await reseller.order(await world.product());
const run = (statement) => sql.raw(statement).execute(world.ctx.db);

test.each([
  ['wallets', 'balance', 'A balance is the sum of its entries'],
  ['wallets', 'last_position', 'No entry is missing'],
  ['orders', 'debited', "An order's debit is in the ledger"],
  ['orders', 'refunded', "An order's refunds are in the ledger"],
  ['orders', 'shipping', 'An order has paid for what it kept, and no more'],
  ['order_lines', 'unit_cost', "An order's goods are the sum of its lines"],
  ['variants', 'reserved', 'Reserved stock is what open orders hold'],
])('the audit finds a corrupted %s.%s', async (table, column, check) => {
  await run(`update ${table} set ${column} = ${column} + 1`);
  expect(await auditBooks(world.ctx)).toContainEqual(expect.objectContaining({ check }));
  await run(`update ${table} set ${column} = ${column} - 1`);
  expect(await auditBooks(world.ctx)).toEqual([]);
});

test('the database itself refuses an edited entry and a negative balance', async () => {
  await expect(run('update ledger_entries set amount = 1')).rejects.toThrow('never changed');
  await expect(run('delete from ledger_entries')).rejects.toThrow('never changed');
  await expect(run('update wallets set balance = -1')).rejects.toThrow('check constraint');
});
