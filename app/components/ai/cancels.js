// A cancel that cannot reach the server is kept and sent later. If the request finished first, the student is told.
import noop from 'lodash/noop.js';
import { useEffect } from 'react';
import { cancelAi } from '../../api/ai';
import { syncNow } from '../../api/workspace';
import { useOnline } from '../../device/network';
import { accountValue, currentAccountKey } from '../../stores/account';
import { useDeviceValue } from '../../stores/deviceValues';
import { toast, translate } from '../../ui';
import { useQuotaUpdate } from './useQuota';

const RETRY_MS = 5000;
const NONE = [];

const unsent = accountValue('aiCancels', NONE);

export const queueCancel = (requestId) => unsent.set([...unsent.get(), requestId]).catch(noop);

/** Takes back a cancel that has not been sent, when the student asks for the same thing again. */
export const dropCancel = (requestId) => unsent.set(unsent.get().filter((other) => other !== requestId)).catch(noop);

/** Sends the waiting cancels, wherever in the app the student is. It draws nothing. */
export function CancelSender() {
  const online = useOnline();
  const updateQuota = useQuotaUpdate();
  const next = useDeviceValue(unsent, (cancels) => cancels[0]);

  useEffect(() => {
    if (!next || !online) return undefined;
    const accountKey = currentAccountKey();
    let [timer, isCurrent] = [undefined, true];
    async function send() {
      const outcome = await cancelAi(next, { accountKey }).catch(noop);
      if (!isCurrent) return;
      if (!outcome) return void (timer = setTimeout(send, RETRY_MS));
      dropCancel(next);
      if (outcome.cancelled) return;
      if (outcome.charged > 0) toast(translate('ai.cancel.tooLate', { count: outcome.charged }));
      syncNow();
      updateQuota();
    }
    send();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [next, online, updateQuota]);

  return null;
}
