import { chooseEngine } from './ai/engines/index.js';
import { printProgress } from './ai/models/status.js';
import { buildServer } from './app.js';
import { openDatabase } from './db/index.js';
import { LONGEST_DRAIN_MS } from './drain.js';

/** The server on its database. Closing it, as SIGTERM does, finishes its requests and then closes the database. */
export async function openServer(config) {
  const db = await openDatabase(config, { serving: true });
  const app = buildServer({ config, db }).addHook('onClose', () => db.destroy());
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      // Whatever has not ended by then, such as a connection to a frozen database, never will.
      setTimeout(process.exit, LONGEST_DRAIN_MS + 1000).unref();
      app.close();
    });
  }
  printProgress(app.models);
  app.models.loadInBackground();
  return app;
}

export async function listen(app) {
  const { host, port } = app.config;
  const url = await app.listen({ host, port }).catch((error) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${port} is in use. Set PORT to another.`) : error;
  });
  console.log(`Reading Timer is at ${url}\nAI engine: ${chooseEngine(app.config).name}`);
}
