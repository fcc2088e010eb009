import fastifyStatic from '@fastify/static';
import { notFound } from './errors.js';

const API_PATH = /^\/(ai|auth|sync|account|health|\.well-known)([/?]|$)/;
const FILE_PATH = /^[^?]*\.\w+(\?|$)/;
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

const isAppLink = ({ method, url }) => ['GET', 'HEAD'].includes(method) && !API_PATH.test(url) && !FILE_PATH.test(url);

/** Serves the built web app. Every link into the app gets its one page. */
export async function webApp(app) {
  await app.register(fastifyStatic, {
    root: app.config.webDir,
    preCompressed: true,
    cacheControl: false,
    // A file named by its content never changes. Any other, such as the page, is checked at each load.
    setHeaders(response, path) {
      response.setHeader('Cache-Control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('Vary', 'Accept-Encoding');
    },
  });

  app.setNotFoundHandler((request, reply) => {
    if (isAppLink(request)) return reply.sendFile('index.html');
    throw notFound();
  });
}
