import { existsSync } from 'node:fs';
import { availableParallelism, totalmem } from 'node:os';
import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { number, object, string } from 'yup';

const count = (initial, { min = 0, max = 1e9 } = {}) => {
  const message = `\${path} must be a whole number from ${min} to ${max}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message).default(initial);
};

const ON = ['on', 'true', '1'];
const toggle = (initial) =>
  string()
    .lowercase()
    .oneOf([...ON, 'off', 'false', '0'], '${path} must be on or off')
    .default(initial);

const address = (...protocols) =>
  string().test(
    'address',
    `\${path} must be an address that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`,
    (value) => value == null || protocols.some((name) => value.startsWith(`${name}://`)),
  );

// A machine that is sold with 8 GB reports a little less.
const hasEightGigabytes = () => Math.min(totalmem(), process.constrainedMemory() || Infinity) >= 7 * 2 ** 30;
const HUB_NAME = /^(hf:)?\w[\w.-]*\/[\w.-]+(:\w+|\/\S+\.gguf)?$/;

/** True for the usual large model, false for none, or another's `{path}` or `{uri}`. */
function localModelOf(name) {
  if (!name) return hasEightGigabytes();
  if (/^(on|off)$/i.test(name)) return name.toLowerCase() === 'on';
  const isOnHub = !existsSync(name) && HUB_NAME.test(name) && !/^[^/]+\/[^/]+\.gguf$/.test(name);
  return isOnHub ? { uri: name.replace(/^(hf:)?/, 'hf:') } : { path: resolve(name) };
}

/** Half of the processors, which leaves room to serve and is about the number of real cores. */
const usualThreads = (processors) => Math.min(processors, 8, Math.max(2, Math.floor(processors / 2)));

const settings = object({
  HOST: string().default('127.0.0.1'),
  PORT: count(3000, { max: 65535 }),
  DATA_DIR: string().default('data'),
  DATABASE_URL: address('postgres', 'postgresql'),
  MODEL_URL: address('http', 'https'),
  MODEL_NAME: string(),
  MODEL_KEY: string(),
  MODEL_CONCURRENCY: count(2, { min: 1 }),
  MODELS: toggle('on'),
  MODELS_DIR: string().default(join(envPaths('reading-timer', { suffix: '' }).cache, 'models')),
  LOCAL_MODEL: string(),
  NUANCE_MODEL: toggle(),
  MODEL_THREADS: count(usualThreads(availableParallelism()), { min: 1, max: 256 }),
  HF_ENDPOINT: address('http', 'https').default('https://huggingface.co'),
  AI_ENGINE: string().oneOf(['standin'], '${path} must be standin, or not set'),
  FREE_CREDITS: count(5),
  SUBSCRIBER_CREDITS: count(200),
  RATE_LIMIT: count(600),
  TEST_PURCHASES: toggle('off'),
  SIGNUP: toggle('on'),
  ADS: toggle('on'),
  TRUST_PROXY: string().matches(
    /^([\da-f.:]*[.:][\da-f]*(\/\d+)?(, *|$))+$/i,
    '${path} must be addresses or ranges, split by commas',
  ),
  IOS_APP_ID: string().matches(/^\w{10}\.[\w.-]+$/, '${path} must be a team id, a dot and a bundle id'),
  ANDROID_APP_ID: string().matches(/^\w+(\.\w+)+$/, '${path} must be a package name'),
  ANDROID_CERT_SHA256: string()
    .uppercase()
    .matches(
      /^(([\dA-F]{2}:){31}[\dA-F]{2}(,|$))+$/,
      '${path} must be SHA-256 fingerprints (AB:CD:…), split by commas',
    ),
});

/** The server's settings from environment variables. An empty one counts as not set; a wrong one throws. */
export function readConfig(env) {
  const given = Object.fromEntries(Object.keys(settings.fields).map((name) => [name, env[name] || undefined]));
  const values = settings.validateSync(given);
  const localModel = localModelOf(values.LOCAL_MODEL);
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    modelUrl: values.MODEL_URL,
    modelName: values.MODEL_NAME,
    modelKey: values.MODEL_KEY,
    modelConcurrency: values.MODEL_CONCURRENCY,
    modelsOn: ON.includes(values.MODELS) && !values.AI_ENGINE,
    modelsDir: resolve(values.MODELS_DIR),
    localModel,
    // Whoever turns the large model off wants the memory back.
    nuanceModel: values.NUANCE_MODEL ? ON.includes(values.NUANCE_MODEL) : Boolean(localModel) && hasEightGigabytes(),
    modelThreads: values.MODEL_THREADS,
    hubUrl: values.HF_ENDPOINT.replace(/\/$/, ''),
    aiEngine: values.AI_ENGINE,
    freeCredits: values.FREE_CREDITS,
    subscriberCredits: values.SUBSCRIBER_CREDITS,
    rateLimit: values.RATE_LIMIT,
    testPurchases: ON.includes(values.TEST_PURCHASES),
    signup: ON.includes(values.SIGNUP),
    ads: ON.includes(values.ADS),
    trustProxy: values.TRUST_PROXY ?? false,
    iosAppId: values.IOS_APP_ID,
    androidAppId: values.ANDROID_APP_ID,
    androidFingerprints: values.ANDROID_CERT_SHA256?.split(',').filter(Boolean) ?? [],
    webDir: join(import.meta.dirname, '../dist/web'),
  };
}
