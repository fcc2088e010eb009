import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import difference from 'lodash/difference.js';
import mapValues from 'lodash/mapValues.js';
import noop from 'lodash/noop.js';
import { readConfig } from '../../config.js';
import { CATALOG, SMALL } from './catalog.js';
import { hasPassed, scoresOf } from './exam/index.js';
import { modelProcess } from './modelProcess.js';

const FIRST_RETRY_MS = 15_000;
const LAST_RETRY_MS = 60 * 60_000;

const embedder = ({ call }) => ({ embed: (texts, { signal } = {}) => call('embed', [texts], signal) });

/** What tasks call. The files in runners/ say what each method does. Options may hold an AbortSignal, `signal`. */
const CLIENTS = {
  meaning: embedder,
  nuance: embedder,
  fluency: ({ call }) => ({
    read: (text, { signal, ...options } = {}) => call('read', [text, options], signal),
    score: (variants, { signal, ...options } = {}) => call('score', [variants, options], signal),
    stateAfter: (text, { signal } = {}) => call('stateAfter', [text], signal),
  }),
  large: ({ call, isBusy }) => ({
    isBusy,
    generate: ({ signal, ...request }) => call('generate', [request], signal),
    odds: ({ signal, ...request }) => call('odds', [request], signal),
  }),
};

/** Any GGUF can be the large model, so tasks ask `passed(skill, language)` before they use it. */
async function examined(large, path, modelsDir) {
  const scores = await scoresOf(large, path, modelsDir);
  return { ...large, scores, passed: (skill, language) => hasPassed(scores, skill, language) };
}

function reasonOf({ message }, { hubUrl }) {
  if (/fetch failed|getaddrinfo|ECONN|ETIMEDOUT|ENETUNREACH|timeout|aborted/.test(message))
    return `${hubUrl} cannot be reached`;
  if (/terminated unexpectedly/i.test(message))
    return 'its process crashed: the file, or this processor, may be unsupported';
  return message.split('\n')[0];
}

/** The roles that these settings call for. */
export function rolesFor({ modelsOn, nuanceModel, localModel, modelUrl }) {
  if (!modelsOn) return [];
  return [...SMALL, nuanceModel && 'nuance', localModel && !modelUrl && 'large'].filter(Boolean);
}

const modelFor = (role, { localModel }) => (role === 'large' && localModel !== true ? localModel : CATALOG[role]);

/**
 * The trained models of one server. `ready` holds each that can be used, and `states` has for every role
 * `{state, percent?, reason?}`: "loading", "ready" or "unavailable". `events` emits "change" with a role and its state.
 */
export function createModels(config, roles = rolesFor(config)) {
  const ready = {};
  const states = Object.fromEntries(roles.map((role) => [role, { state: 'loading' }]));
  const processes = Object.fromEntries(roles.map((role) => [role, modelProcess(role, config.modelThreads)]));
  const events = new EventEmitter();
  const closing = new AbortController();

  function report(role, state) {
    if (closing.signal.aborted) return;
    states[role] = state;
    events.emit('change', role, state);
  }

  async function start(role) {
    const { modelsDir, hubUrl } = config;
    const onProgress = (percent) => report(role, { state: 'loading', percent });
    try {
      const path = await processes[role].start(modelFor(role, config), { modelsDir, hubUrl }, onProgress);
      const client = CLIENTS[role](processes[role]);
      ready[role] = role === 'large' ? await examined(client, path, modelsDir) : client;
      report(role, { state: 'ready' });
    } catch (error) {
      report(role, { state: 'unavailable', reason: reasonOf(error, config) });
    }
  }

  const missing = () => roles.filter((role) => !ready[role]);

  /** One try for each, the small ones first: they make the grade, and should not share the line with gigabytes. */
  async function load() {
    await Promise.all(
      missing()
        .filter((role) => SMALL.includes(role))
        .map(start),
    );
    for (const role of difference(missing(), SMALL)) if (!closing.signal.aborted) await start(role);
  }

  async function keepTrying() {
    for (let wait = FIRST_RETRY_MS; ; wait = Math.min(2 * wait, LAST_RETRY_MS)) {
      await load();
      if (missing().length === 0) return;
      await sleep(wait, undefined, { signal: closing.signal });
    }
  }

  return {
    ready,
    states,
    events,
    load,
    loadInBackground: () => void keepTrying().catch(noop),
    async close() {
      closing.abort();
      await Promise.all(Object.values(processes).map((child) => child.close()));
    },
  };
}

/** Models that a test has opened or made up, in the form that `createModels` gives. */
export const givenModels = (ready) => ({
  ready,
  states: mapValues(ready, () => ({ state: 'ready' })),
  close: noop,
});

/** For scripts, benches and tests: `{meaning, fluency, large, close()}` with the given roles ready, fetched if need be. */
export async function openModels(roles = SMALL, env = process.env) {
  const config = readConfig(env);
  const models = createModels({ ...config, localModel: config.localModel || true }, roles);
  await models.load();
  const failed = roles.find((role) => !models.ready[role]);
  if (!failed) return { ...models.ready, close: models.close };
  await models.close();
  throw new Error(`The ${failed} model is unavailable: ${models.states[failed].reason}`);
}
