import { join, resolve } from 'node:path';
import { number, object, string } from 'yup';

const count = (initial, max = 1e9) => {
  const message = `\${path} must be a whole number from 0 to ${max}`;
  return number().typeError(message).integer(message).min(0, message).max(max, message).default(initial);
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
  PORT: count(3000, 65535),
  DATA_DIR: string().default('data'),
  DATABASE_URL: address('postgres', 'postgresql'),
  MODEL_URL: address('http', 'https'),
  MODEL_NAME: string(),
  MODEL_KEY: string(),
  AI_ENGINE: string().oneOf(['standin'], '${path} must be standin, or not set'),
  FREE_CREDITS: count(5),
  SUBSCRIBER_CREDITS: count(200),
  RATE_LIMIT: count(600),
  TEST_PURCHASES: toggle('off'),
  SIGNUP: toggle('on'),
  ADS: toggle('on'),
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
    aiEngine: values.AI_ENGINE,
    freeCredits: values.FREE_CREDITS,
    subscriberCredits: values.SUBSCRIBER_CREDITS,
    rateLimit: values.RATE_LIMIT,
    testPurchases: ON.includes(values.TEST_PURCHASES),
    signup: ON.includes(values.SIGNUP),
    ads: ON.includes(values.ADS),
    webDir: join(import.meta.dirname, '../dist/web'),
  };
}
