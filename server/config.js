import { join, resolve } from 'node:path';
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

const settings = object({
  HOST: string().default('127.0.0.1'),
  PORT: count(3000, { max: 65535 }),
  DATA_DIR: string().default('data'),
  DATABASE_URL: address('postgres', 'postgresql'),
  MODEL_URL: address('http', 'https'),
  MODEL_NAME: string(),
  MODEL_KEY: string(),
  MODEL_CONCURRENCY: count(2, { min: 1 }),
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
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    modelUrl: values.MODEL_URL,
    modelName: values.MODEL_NAME,
    modelKey: values.MODEL_KEY,
    modelConcurrency: values.MODEL_CONCURRENCY,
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
