import { sql } from 'kysely';
import { CHORES, type Job, rowsOf, transaction } from '../../infra/context.ts';
import { removePicture } from './images.ts';

/** A platform may still be reviewing a listing that points at the picture. */
const KEPT = sql`interval '30 days'`;
const PICTURES_AT_ONCE = 500;

/** Deletes the files of pictures that no product has shown for a month. */
export const prunePictures: Job = {
  name: 'prune-pictures',
  lane: CHORES,
  everyMs: () => 24 * 3_600_000,
  async run(ctx, _, stopping) {
    const isOld = sql`since < ${ctx.now()}::timestamptz - ${KEPT}`;
    await sql`
      delete from loose_pictures l using products p, unnest(p.image_ids) shown (id)
      where ${isOld} and l.id = shown.id`.execute(ctx.db);

    while (!stopping.aborted) {
      // The rows stay locked while their files go, so the same picture stored again waits, and is then made afresh.
      const removed = await transaction(ctx, async (tx) => {
        const unused = await rowsOf(
          tx,
          sql<{ id: string }>`
            delete from loose_pictures where id in (
              select id from loose_pictures l
              where ${isOld} and not exists (select from fetched_pictures where image_id = l.id)
              limit ${PICTURES_AT_ONCE} for update skip locked)
            returning id`,
        );
        for (const { id } of unused) await removePicture(tx, id);
        return unused.length;
      });
      if (removed < PICTURES_AT_ONCE) break;
    }

    // An import may be about to use a picture that it remembers, so it forgets today and the files go tomorrow.
    await sql`delete from fetched_pictures where image_id in (select id from loose_pictures where ${isOld})`.execute(
      ctx.db,
    );
  },
};
