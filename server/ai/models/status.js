// What a server's models (see createModels) come to, for /health, the app, the terminal and the pipeline.
import { setTimeout as sleep } from 'node:timers/promises';
import sumBy from 'lodash/sumBy.js';
import { CATALOG, SMALL } from './catalog.js';

const LONGEST_WARM_UP_MS = 10_000;

export const areSmallReady = ({ ready }) => SMALL.every((role) => ready[role]);

const isLoading = ({ states }, role) => states[role]?.state === 'loading';

/** "loading" while any model is, then "ready" if the small ones are. The others are a bonus. */
export function healthOf(models) {
  if (Object.keys(models.states).some((role) => isLoading(models, role))) return 'loading';
  return areSmallReady(models) ? 'ready' : 'unavailable';
}

function groupStatus({ states }, roles) {
  const all = (state) => roles.every((role) => states[role]?.state === state);
  if (all('ready')) return { state: 'ready' };
  if (!roles.some((role) => states[role]?.state === 'loading')) return { state: 'unavailable' };
  if (roles.every((role) => states[role].percent === undefined)) return { state: 'loading' };
  const weight = (role) => CATALOG[role].original.files['model.safetensors'].bytes;
  const percent = (role) => (states[role].state === 'ready' ? 100 : (states[role].percent ?? 0));
  return {
    state: 'loading',
    percent: Math.floor(sumBy(roles, (role) => weight(role) * percent(role)) / sumBy(roles, weight)),
  };
}

/** `{small, nuance, large}`, each `{state, percent?}`. There is a percentage only during a download. */
export const statusOf = (models) => ({
  small: groupStatus(models, SMALL),
  nuance: groupStatus(models, ['nuance']),
  large: groupStatus(models, ['large']),
});

/** Small models that are on disk load within seconds of a start, which is worth waiting for. A download is not. */
export async function untilWarm(models, signal) {
  const isWarmingUp = () => SMALL.some((role) => isLoading(models, role) && models.states[role].percent === undefined);
  const ends = Date.now() + LONGEST_WARM_UP_MS;
  while (isWarmingUp() && Date.now() < ends) {
    await sleep(50);
    signal.throwIfAborted();
  }
}

/** Prints what happens to each model, and a download's progress at every tenth. */
export function printProgress({ events }, print = console.log) {
  const printed = {};
  events.on('change', (role, { state, percent, reason }) => {
    const words = {
      loading: `downloading, ${Math.floor(percent / 10) * 10}%`,
      ready: 'ready',
      unavailable: `unavailable (${reason})`,
    };
    if (printed[role] !== words[state]) print(`The ${role} model: ${words[state]}`);
    printed[role] = words[state];
  });
}
