import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import plugin from 'fastify-plugin';
import { ApiError } from '../errors.js';
import { digest } from './secrets.js';
import { sharedCounts, sweepCounts } from './sharedCounts.js';

const MINUTE = 60_000;
const GUESS_WINDOW = 15 * MINUTE;

// A school is one address, so nothing tight is counted by address alone. Guesses are counted for each account:
// a few from any one address, so that a stranger elsewhere cannot cheaply shut its owner out, and more from all.
const GUESSES_FROM_ONE_ADDRESS = 10;
const GUESSES_FROM_ALL = 100;

// Three classes an hour from one school. A server whose RATE_LIMIT was raised takes a fifth of that.
const SIGN_UPS_AN_HOUR = 120;

const keyOf = (userId, ...parts) => `${userId ?? ''}/${digest(JSON.stringify(parts))}`;
const addressOf = (request) => normalizeIP(request.ip ?? '', 64);

function refuseIfExceeded({ isExceeded, ttlInSeconds: retryAfter }) {
  if (isExceeded)
    throw new ApiError(429, 'rate_limited', `Too many tries. Wait ${retryAfter} seconds.`, { retryAfter });
}

function limitRequests(app) {
  const count = app.createRateLimit({
    max: app.config.rateLimit,
    timeWindow: MINUTE,
    // Each open route has its own count, so that a flood of sign-ups does not stop the same school from signing in.
    keyGenerator: (request) =>
      request.user ? keyOf(request.user.id, 'requests') : keyOf(null, request.routeOptions.url, addressOf(request)),
  });
  app.addHook('onRequest', async (request) => {
    if (!request.routeOptions.config.unlimited) refuseIfExceeded(await count(request));
  });
}

function signUpLimiter(app) {
  const count = app.createRateLimit({
    max: Math.max(SIGN_UPS_AN_HOUR, Math.floor(app.config.rateLimit / 5)),
    timeWindow: 60 * MINUTE,
    keyGenerator: (request) => keyOf(null, 'new accounts', addressOf(request)),
  });
  return async (request) => refuseIfExceeded(await count(request));
}

function guessLimiter(app) {
  const limiter = (max, partOf) =>
    app.createRateLimit({
      max,
      timeWindow: GUESS_WINDOW,
      cache: 50_000,
      keyGenerator: (request) => keyOf(request.guess.userId, request.guess.target, partOf(request)),
    });
  const limiters = [limiter(GUESSES_FROM_ONE_ADDRESS, addressOf), limiter(GUESSES_FROM_ALL, () => 'all')];
  app.decorateRequest('guess', null);

  // A guess is counted before it is checked, so that many sent at once cannot slip past.
  return async (request, guess, isRight) => {
    request.guess = guess;
    for (const count of limiters) refuseIfExceeded(await count(request));
    if (!(await isRight())) return false;
    for (const count of limiters) await count(request, { refund: true });
    return true;
  };
}

/**
 * Limits every request, and adds `app.countSignUp(request)` and `app.checkGuess(request, {userId, target}, isRight)`,
 * which limits the wrong guesses at one `target`. Make the password's hash part of it, so that a new password starts
 * with none against it.
 */
export const rateLimits = plugin(async (app) => {
  if (app.config.rateLimit === 0) {
    app.decorate('countSignUp', async () => {}).decorate('checkGuess', (_request, _guess, isRight) => isRight());
    return;
  }

  // SQLite serves one process, which can count in its memory.
  const shared = Boolean(app.config.databaseUrl);
  await app.register(rateLimit, { global: false, store: shared ? sharedCounts(app) : undefined });
  limitRequests(app);
  app.decorate('countSignUp', signUpLimiter(app)).decorate('checkGuess', guessLimiter(app));

  if (!shared) return;
  // A sweep that meets a database fault leaves its rows to the next.
  const sweeper = setInterval(() => sweepCounts(app).catch(() => {}), MINUTE).unref();
  app.addHook('onClose', async () => clearInterval(sweeper));
});
