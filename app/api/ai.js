import { errorCode, http } from './http';

const asQuota = ({ data }) => ({ ...data.result, creditsLeft: data.creditsLeft });

export const fetchQuota = () => http.get('/ai/quota').then(asQuota);
export const claimAdBonus = (requestId) => http.post('/ai/ad-bonus', { requestId }).then(asQuota);
export const sendReceipt = (receipt) => http.post('/account/subscription', { receipt }).then(asQuota);
export const endTestSubscription = () => http.delete('/account/subscription').then(asQuota);

// The server answers this soon with the request's place in its line, and keeps that place for the next try.
const WAIT_SECONDS = 2;

/** Gives `{result, creditsLeft, record?}`. It waits for as long as the line takes, and tells `onPlace` where it stands. */
export async function askAi(path, body, { onPlace, ...options }) {
  for (;;) {
    // No word of its place by then means that the work has begun.
    const timer = setTimeout(onPlace, 2 * WAIT_SECONDS * 1000, null);
    try {
      return (await http.post(`/ai/${path}`, { ...body, waitSeconds: WAIT_SECONDS }, options)).data;
    } catch (error) {
      const place = errorCode(error) === 'busy' && error.response.data.error.place;
      if (!place) throw error;
      onPlace(place);
    } finally {
      clearTimeout(timer);
    }
  }
}

/** `{cancelled}`, or `{cancelled: false, charged}` when the request's result had already been stored. */
export const cancelAi = async (requestId, options) =>
  (await http.post('/ai/cancel', { requestId }, options)).data.result;

/** What this input would cost now: nothing if its result is saved, or is owed again. */
export const fetchPrice = async (path, input) => (await http.post(`/ai/${path}/price`, input)).data.result.cost;

/** `{small, large}`, each `{state, percent?}`. */
export const fetchModels = async () => (await http.get('/ai/models')).data.result;

/** `{result: {pending, done, total, ahead}}`, and the finished `record` once nothing is pending. */
export const fetchFollowUp = async (recordId, options) =>
  (await http.post('/ai/follow-up', { recordId }, options)).data;
