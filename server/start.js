import { buildServer } from './app.js';
import { openDatabase } from './db/index.js';

/** Opens the database and listens. Closing the server finishes its requests, then closes the database. */
export async function startServer(config) {
  const db = await openDatabase(config);
  const app = buildServer({ config, db });
  app.addHook('onClose', () => db.destroy());
  const url = await app.listen({ host: config.host, port: config.port });
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => app.close());

  const engine = config.modelUrl ? `the model ${config.modelName ?? 'at MODEL_URL'}` : 'built-in';
  console.log(`Reading Timer is at ${url}`);
  console.log(`AI engine: ${config.aiEngine === 'standin' ? 'stand-in (canned answers)' : engine}`);
  return { app, url };
}
