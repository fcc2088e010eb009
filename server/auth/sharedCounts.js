import { callbackify } from 'node:util';
import { sql } from 'kysely';

/** A store for @fastify/rate-limit that every process on one database shares. Keys start with `userId/`, or `/`. */
export function sharedCounts({ db, now }) {
  const toCount = (row) => ({ current: row?.hits ?? 0, ttl: row ? row.resets_at - now() : 0 });

  async function add(key, windowMs) {
    const resetsAt = now() + windowMs;
    const ifLapsed = (fresh, running) =>
      sql`case when rate_limits.resets_at <= ${now()} then ${fresh} else ${running} end`;
    const row = await db
      .insertInto('rate_limits')
      .values({ key, user_id: key.split('/')[0] || null, hits: 1, resets_at: resetsAt })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          hits: ifLapsed(1, sql`rate_limits.hits + 1`),
          resets_at: ifLapsed(resetsAt, sql`rate_limits.resets_at`),
        }),
      )
      .returningAll()
      .executeTakeFirst();
    return toCount(row);
  }

  async function takeBack(key) {
    const lowered = db.updateTable('rate_limits').set({ hits: sql`greatest(hits - 1, 0)` });
    return toCount(await lowered.where('key', '=', key).returningAll().executeTakeFirst());
  }

  return class {
    incr = (key, done, windowMs) => callbackify(add)(key, windowMs, done);
    decr = (key, done) => callbackify(takeBack)(key, done);
    child = () => this;
  };
}

export const sweepCounts = ({ db, now }) => db.deleteFrom('rate_limits').where('resets_at', '<=', now()).execute();
