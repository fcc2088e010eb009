import { createPacer } from '#domain/transfer/pacing.js';
import { useEffect, useRef, useState } from 'react';

const REDRAW_MS = 150;

/**
 * Long work that leaves the screen alive. `run(stage, work)` gives `work` a pacer, and resolves to its result, or to
 * undefined once `stop`, a later run or leaving the screen has ended it. Meanwhile `progress` is
 * `{stage, fraction, isSlow}`, and `isSlow` says that it has lasted long enough to be worth showing.
 */
export function useJob() {
  const [progress, setProgress] = useState(null);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(stage, work) {
    running.current?.abort();
    const controller = (running.current = new AbortController());
    const { signal } = controller;
    let drawnAt = Date.now();
    function onProgress(next) {
      if (signal.aborted || Date.now() - drawnAt < REDRAW_MS) return;
      drawnAt = Date.now();
      setProgress({ ...next, isSlow: true });
    }

    setProgress({ stage, fraction: 0 });
    try {
      const result = await work(createPacer({ signal, onProgress }));
      return signal.aborted ? undefined : result;
    } catch (error) {
      if (!signal.aborted) throw error;
      return undefined;
    } finally {
      if (running.current === controller) setProgress(null);
    }
  }

  return { progress, run, stop: () => running.current?.abort() };
}
