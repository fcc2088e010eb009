import { http } from './http';

const asQuota = ({ data }) => ({ ...data.result, creditsLeft: data.creditsLeft });

export const fetchQuota = () => http.get('/ai/quota').then(asQuota);
export const claimAdBonus = (requestId) => http.post('/ai/ad-bonus', { requestId }).then(asQuota);
export const sendReceipt = (receipt) => http.post('/account/subscription', { receipt }).then(asQuota);
export const endTestSubscription = () => http.delete('/account/subscription').then(asQuota);

/** Gives `{result, creditsLeft, record?}`. */
export const askAi = async (path, body, options) => (await http.post(`/ai/${path}`, body, options)).data;

/** Whether the request was stopped in time. If not, its result is stored and paid for. */
export const cancelAi = async (requestId) => (await http.post('/ai/cancel', { requestId })).data.result.cancelled;
