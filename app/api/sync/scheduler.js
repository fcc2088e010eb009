const AFTER_CHANGE_MS = 200;
const WHILE_OPEN_MS = 60_000;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 300_000;

/** Doubles with each failure. The spread keeps a whole class from coming back in the same second. */
const retryDelay = (failures) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS) * (1 - Math.random() / 2);

/** Decides when `sync` runs, one run at a time. `report` hears `{running}` at each start, and `error` at each end. */
export function scheduleSync(sync, report) {
  let timer, running;
  let again = false;
  let stopped = false;
  let failures = 0;

  function later(delay) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(now, delay);
  }

  async function run() {
    report({ running: true });
    let error;
    do {
      again = false;
      error = await sync().then(
        () => undefined,
        (failure) => failure,
      );
    } while (again && !stopped);
    running = undefined;
    failures = error ? failures + 1 : 0;
    later(error ? retryDelay(failures) : WHILE_OPEN_MS);
    if (!stopped) report({ running: false, error });
  }

  /** Never rejects. A run that is under way may already have pulled, so it goes round once more. */
  function now() {
    if (stopped) return Promise.resolve();
    again = true;
    running ??= run();
    return running;
  }

  return {
    now,
    /** For an edit. A run that is under way sends it anyway. */
    soon: () => running || later(AFTER_CHANGE_MS),
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
