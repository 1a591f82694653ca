import type { Gatekeepers } from '../../http/api.ts';
import { refusalOf } from '../../http/errors.ts';
import type { Context } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';

const MOST_INPUT_CHARACTERS = 4000;

/** A feed's address often holds its token, so only the host is kept. */
function withoutSecrets(key: string, value: unknown): unknown {
  if (/password|^code$/i.test(key)) return '••••';
  return /url$/i.test(key) && typeof value === 'string' ? URL.parse(value)?.host : value;
}

/** The entry is written before the action, so that no action goes unlogged, and gets its outcome after. */
export function logStaffAction(ctx: Context): Gatekeepers['logStaffAction'] {
  return async (user, action, input, act) => {
    const id = newId();
    const text = JSON.stringify(input, withoutSecrets).slice(0, MOST_INPUT_CHARACTERS);
    await ctx.db.insertInto('staffLog').values({ id, userId: user.id, action, input: text }).execute();
    const record = (outcome: string) =>
      ctx.db
        .updateTable('staffLog')
        .set({ outcome })
        .where('id', '=', id)
        .execute()
        .catch((err) => ctx.log.warn({ err, action }, 'could not log an outcome'));
    try {
      const result = await act();
      await record('ok');
      return result;
    } catch (error) {
      await record(refusalOf(error)?.code ?? 'internal');
      throw error;
    }
  };
}
