const SLICE_MS = 25;

/**
 * Keeps long work from freezing the app. `each(items, work, stage?)` is a `forEach` that lets the screen draw every few
 * milliseconds, and `pause({stage?, fraction})` lets it draw now. With a `stage` they tell `onProgress`. Both reject at
 * the first pause after `signal` has fired.
 */
export function createPacer({ signal, onProgress } = {}) {
  let sliceEnd = performance.now() + SLICE_MS;

  async function pause(progress) {
    if (progress.stage) onProgress?.(progress);
    await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) throw new Error('Stopped.');
    sliceEnd = performance.now() + SLICE_MS;
  }

  async function each(items, work, stage) {
    for (let index = 0; index < items.length; index++) {
      if (performance.now() >= sliceEnd) await pause({ stage, fraction: index / items.length });
      work(items[index], index);
    }
  }

  return { each, pause };
}
