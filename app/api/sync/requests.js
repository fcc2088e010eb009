import { isInstant } from '#domain/records/fields.js';

/** A Wi-Fi sign-in page answers 200 too, and must not pass for an acknowledgement. */
function checked(reply, list) {
  if (!Array.isArray(reply?.[list]) || typeof reply.cursor !== 'string' || !isInstant(reply.serverTime)) {
    throw new Error('The answer did not come from the sync server.');
  }
  return reply;
}

/** The two calls of sync, over an axios instance. `options` go into each request. */
export const syncRequests = (http, options) => ({
  async pull(since) {
    const { data } = await http.get('/sync', { ...options, params: { since, history: 1 } });
    return checked(data, 'changes');
  },

  async push(changes, since) {
    const { data } = await http.post('/sync', { changes, since }, options).catch((error) => {
      // A full account refuses only the new records, and says which.
      if (error.response?.data?.error?.code === 'account_full') return error.response;
      throw error;
    });
    return checked(data, 'rejected');
  },
});
