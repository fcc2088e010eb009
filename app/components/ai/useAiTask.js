import { createListeners } from '#domain/listeners.js';
import { useQueryClient } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import { useState, useSyncExternalStore } from 'react';
import { askAi } from '../../api/ai';
import { errorCode } from '../../api/http';
import { syncNow } from '../../api/workspace';
import { haptics } from '../../device/haptics';
import { newId } from '../../device/newId';
import { currentAccountKey } from '../../stores/account';
import { records } from '../../stores/records';
import { announce, translate } from '../../ui';
import { dropCancel, queueCancel } from './cancels';
import { useQuotaUpdate } from './useQuota';

/** The server has these ids down as finished, so another try needs a new one. */
const SPENT_ID = ['cancelled', 'request_id_reused'];

const problemOf = (error) => ({ ...error.response?.data?.error, code: errorCode(error) });

const IDLE = { busy: false, place: null, problem: null };

/** How a task's call stands, and its last request that has had no answer. */
function createCall() {
  const { subscribe, tell } = createListeners();
  let [status, unanswered] = [IDLE, null];
  return {
    subscribe,
    status: () => status,
    show(fields) {
      status = { ...IDLE, ...fields };
      tell();
    },
    unanswered: () => unanswered,
    setUnanswered: (request) => (unanswered = request),
  };
}

const sharedCall = memoize(createCall);

/**
 * One AI call, by its path under /ai, such as `useAiTask('essay')`. Give it to an `AiButton`.
 *
 * `await run(input)` gives `{result, record}`, with the record already in the store, or undefined if the call failed or
 * was cancelled. It never throws. Running the same input again after a failure sends the same request id, so it is
 * paid for once. `problem` is the failure's `{code, message}`, until the next `run` or `reset()`.
 * `place` is its number in the server's line, while it has to wait. `run(input, {free: true})` is for a repeat that was
 * shown as free: it is refused rather than charged.
 * `syncFirst` is for a task that needs the server to hold this device's latest records. A `shared` task is the same
 * one on every screen of this account, so a student who leaves and comes back finds it still working.
 */
export function useAiTask(path, { syncFirst, shared } = {}) {
  const updateQuota = useQuotaUpdate();
  const queries = useQueryClient();
  const [ownCall] = useState(createCall);
  const call = shared ? sharedCall(`${currentAccountKey()}/${path}`) : ownCall;
  const status = useSyncExternalStore(call.subscribe, call.status);

  async function send({ input, requestId, free, controller }) {
    const accountKey = currentAccountKey();
    if (syncFirst || free) await syncNow();
    const body = { ...input, requestId, onlyIfFree: free || undefined };
    const onPlace = (place) => call.show({ busy: true, place });
    const answer = await askAi(path, body, { accountKey, signal: controller.signal, onPlace });
    // The store is another student's by now.
    if (accountKey !== currentAccountKey()) return undefined;
    await updateQuota({ creditsLeft: answer.creditsLeft });
    if (answer.record) await records.receive([answer.record]);
    return answer;
  }

  const reset = () => call.show(IDLE);

  async function run(input, { free } = {}) {
    const last = call.unanswered();
    if (last?.running) return undefined;
    const resumed = last && isEqual(last.input, input) ? last : undefined;
    if (resumed) dropCancel(resumed.requestId);
    const request = {
      input,
      requestId: resumed?.requestId ?? newId(),
      free,
      controller: new AbortController(),
      running: true,
    };
    call.setUnanswered(request);
    call.show({ busy: true });
    try {
      const answer = await send(request);
      if (call.unanswered() === request) {
        call.setUnanswered(null);
        reset();
      }
      if (!answer?.result.crisis) {
        haptics.success();
        announce(translate('ai.resultReady'));
      }
      return answer;
    } catch (failure) {
      if (request.controller.signal.aborted) return undefined;
      const problem = problemOf(failure);
      if (SPENT_ID.includes(problem.code)) call.setUnanswered(null);
      // The student's own cancel got there in time, and they have asked again since.
      if (problem.code === 'cancelled' && resumed) return await run(input, { free });
      if (problem.code === 'not_free') await queries.invalidateQueries({ queryKey: ['price', path] });
      if (problem.code === 'quota_exhausted') await updateQuota({ creditsLeft: problem.creditsLeft });
      call.show({ problem });
      haptics.error();
      return undefined;
    } finally {
      request.running = false;
    }
  }

  /** The request stays the unanswered one: if it was paid for before the cancel arrives, its id fetches it for free. */
  function cancel() {
    const request = call.unanswered();
    if (!request?.running) return;
    request.running = false;
    request.controller.abort();
    reset();
    queueCancel(request.requestId);
  }

  return { path, run, cancel, reset, ...status };
}
