import { toInstant } from '#domain/dates.js';
import { LIMITS } from '#domain/sync/limits.js';
import { guardJsonBodies } from './body.js';
import { parseCursor } from './cursor.js';
import { pull } from './pull.js';
import { push } from './push.js';

export async function syncRoutes(app) {
  const { db, now } = app;
  guardJsonBodies(app);

  app.post('/sync', { bodyLimit: LIMITS.pushBytes }, async ({ body, user }, reply) => {
    const { refusal, ...answer } = await push(db, user.id, {
      changes: body?.changes,
      cursor: parseCursor(body?.since),
      now: now(),
    });
    answer.serverTime = toInstant(now());
    if (!refusal) return answer;
    // The edits and deletes beside the refused records were stored, so the refusal carries the usual answer too.
    const { statusCode, code, message } = refusal;
    return reply.code(statusCode).send({ error: { code, message }, ...answer });
  });

  app.get('/sync', async ({ query, user }, reply) => {
    const { changes, ...answer } = await pull(db, user.id, {
      cursor: parseCursor(query.since),
      withHistory: query.history === '1',
    });
    const rest = JSON.stringify({ ...answer, serverTime: toInstant(now()) }).slice(1);
    return reply.type('application/json; charset=utf-8').send(`{"changes":[${changes.join(',')}],${rest}`);
  });
}
