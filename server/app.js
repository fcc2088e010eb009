import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { aiRoutes } from './ai/routes.js';
import { PUBLIC, requireUser } from './auth/guard.js';
import { authRoutes } from './auth/routes.js';
import { sendError } from './errors.js';
import { syncRoutes } from './sync/routes.js';
import { webApp } from './web.js';

/** Every route in here needs a token unless it is marked `PUBLIC`. */
async function api(app) {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async (_request, reply) => void reply.header('Cache-Control', 'no-store'));
  app.addHook('onRequest', requireUser);

  app.get('/health', PUBLIC, async () => {
    await sql`select 1`.execute(app.db);
    return { status: 'ok' };
  });
  app.register(authRoutes);
  app.register(syncRoutes);
  app.register(aiRoutes);
}

/** The whole server, not yet listening. Routes reach `app.config`, `app.db` and `app.now()`, in milliseconds. */
export function buildServer({ config, db, now = Date.now, logger = { level: 'warn' } }) {
  const app = Fastify({ logger, bodyLimit: 64 * 1024, frameworkErrors: sendError });
  app.decorate('config', config).decorate('db', db).decorate('now', now);
  app.setErrorHandler(sendError);

  // Upgrading requests to https would blank the page for a tablet on the local network.
  app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  app.register(compress, { globalDecompression: false });
  app.register(api);
  app.register(webApp);
  return app;
}
