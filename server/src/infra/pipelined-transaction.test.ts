import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { startWorld } from '../../test/support/world.ts';
import { rowsOf, transaction } from './context.ts';

const { ctx } = await startWorld({ worker: false });
await sql`create table marks (position serial, mark text unique)`.execute(ctx.db);
beforeEach(() => sql`truncate marks`.execute(ctx.db).then(() => {}));

const add = (mark) => sql`insert into marks (mark) values (${mark})`;
const marks = async (db = ctx) =>
  (await rowsOf(db, sql`select mark from marks order by position`)).map(({ mark }) => mark);

test('statements run in the order written, whether or not they are waited for', async () => {
  const seen = await transaction(ctx, async (tx) => {
    await Promise.all([rowsOf(tx, add('a')), rowsOf(tx, add('b'))]);
    tx.send(add('c'));
    const seen = await marks(tx);
    tx.send(add('d'));
    return seen;
  });
  expect(seen).toEqual(['a', 'b', 'c']);
  expect(await marks()).toEqual(['a', 'b', 'c', 'd']);
});

const unsendable = {
  toPostgres() {
    throw new Error('cannot be sent');
  },
};

test.each([
  ['that Postgres refuses', 'a', /duplicate key/],
  ['that never reaches Postgres', unsendable, /cannot be sent/],
])('a write %s undoes the rest, and is the error that the caller hears', async (_, mark, cause) => {
  for (const readsAfter of [false, true]) {
    const enqueue = vi.fn();
    const failing = transaction({ ...ctx, enqueue }, async (tx) => {
      tx.enqueue({}, {});
      for (const each of ['a', mark, 'b']) tx.send(add(each));
      if (readsAfter) await marks(tx);
    });
    await expect(failing).rejects.toThrow(cause);
    expect(await marks()).toEqual([]);
    expect(enqueue).not.toHaveBeenCalled();
  }
});

test('a refusal undoes the writes that were sent before it', async () => {
  const refused = transaction(ctx, (tx) => {
    tx.send(add('a'));
    throw new Error('refused');
  });
  await expect(refused).rejects.toThrow('refused');
  expect(await marks()).toEqual([]);
});

test('a transaction that has ended cannot write through a connection that is now another’s', async () => {
  const ended = await transaction(ctx, (tx) => tx);
  await expect(rowsOf(ended, add('a'))).rejects.toThrow('has ended');
  expect(() => ended.send(add('a'))).toThrow('has ended');
});
