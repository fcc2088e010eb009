import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { createModels, givenModels } from './ai/models/index.js';
import { healthOf } from './ai/models/status.js';
import { aiRoutes } from './ai/routes.js';
import { accountRoutes } from './auth/accountRoutes.js';
import { requireUser } from './auth/guard.js';
import { passkeyRoutes } from './auth/passkeyRoutes.js';
import { rateLimits } from './auth/rateLimits.js';
import { signInRoutes } from './auth/signInRoutes.js';
import { checkBodyShape } from './bodyShape.js';
import { drainOnClose } from './drain.js';
import { sendError } from './errors.js';
import { syncRoutes } from './sync/routes.js';
import { webApp } from './web.js';

/** Every route in here needs a token unless it is marked `PUBLIC`. */
async function api(app) {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async (_request, reply) => void reply.header('Cache-Control', 'no-store'));
  app.addHook('onRequest', requireUser);
  app.addHook('preValidation', checkBodyShape);
  await app.register(rateLimits);

  app.get('/health', { config: { public: true, unlimited: true } }, async () => {
    await sql`select 1`.execute(app.db);
    return { status: 'ok', models: healthOf(app.models) };
  });
  app.register(signInRoutes);
  app.register(accountRoutes);
  app.register(passkeyRoutes);
  app.register(syncRoutes);
  app.register(aiRoutes);
}

/** The whole server, not yet listening. Routes reach `app.config`, `app.db`, `app.models` and `app.now()`, in milliseconds. */
export function buildServer({ config, db, now = Date.now, logger = { level: 'warn' } }) {
  const app = Fastify({
    logger,
    bodyLimit: 64 * 1024,
    requestTimeout: 120_000,
    trustProxy: config.trustProxy,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.decorate('config', config).decorate('db', db).decorate('now', now);
  app.decorate('models', config.models ? givenModels(config.models) : createModels(config));
  app.addHook('onClose', async () => app.models.close());
  app.setErrorHandler(sendError);
  drainOnClose(app);

  // Upgrading requests to https would blank the page for a tablet on the local network.
  app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  app.register(compress, { globalDecompression: false });
  app.register(api);
  app.register(webApp);
  return app;
}
