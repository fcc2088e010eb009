import { removeClosedAccounts } from './deletion.js';
import { removeExpiredTokens } from './tokens.js';

const EVERY_MS = 10 * 60_000;

/** Finishes deletions that were cut short and removes expired tokens, at start and every ten minutes. */
export async function housekeeping(app) {
  const { db, now } = app;
  const closing = new AbortController();
  let running = null;

  async function tidy(before) {
    try {
      await removeClosedAccounts(db, { before, signal: closing.signal });
      await removeExpiredTokens(db, now());
    } catch ({ name, code }) {
      if (!closing.signal.aborted) app.log.warn({ fault: { name, code } }, 'housekeeping will be tried again');
    }
  }
  const start = (before) => void (running ??= tidy(before).finally(() => (running = null)));

  // A deletion younger than this is probably still in the hands of its request.
  const timer = setInterval(() => start(now() - EVERY_MS), EVERY_MS).unref();
  app.addHook('onReady', async () => start(now()));
  app.addHook('onClose', async () => {
    clearInterval(timer);
    closing.abort();
    await running;
  });
}
