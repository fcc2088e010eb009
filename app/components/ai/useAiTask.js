import { useMutation } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual.js';
import { useRef } from 'react';
import { askAi, cancelAi } from '../../api/ai';
import { errorCode } from '../../api/http';
import { syncNow } from '../../api/workspace';
import { haptics } from '../../device/haptics';
import { newId } from '../../device/newId';
import { currentAccountKey } from '../../stores/account';
import { records } from '../../stores/records';
import { useQuotaUpdate } from './useQuota';

/** The server has these ids down as finished, so another try needs a new one. */
const SPENT_ID = ['cancelled', 'request_id_reused'];

const problemOf = (error) => ({ ...error.response?.data?.error, code: errorCode(error) });

/**
 * One AI call, by its path under /ai, such as `useAiTask('essay')`. Give it to an `AiButton`.
 *
 * `await run(input)` gives `{result, record}`, with the record already in the store, or undefined if the call failed or
 * was cancelled. It never throws. Running the same input again after a failure sends the same request id, so it is
 * paid for once. `problem` is the failure's `{code, message}`, until the next `run` or `reset()`.
 * `syncFirst` is for a task that needs the server to hold this device's latest records.
 */
export function useAiTask(path, { syncFirst } = {}) {
  const updateQuota = useQuotaUpdate();
  const unanswered = useRef(null);

  async function send({ input, requestId, controller }) {
    const accountKey = currentAccountKey();
    if (syncFirst) await syncNow();
    const answer = await askAi(path, { ...input, requestId }, { accountKey, signal: controller.signal });
    // The store is another student's by now.
    if (accountKey !== currentAccountKey()) return undefined;
    await updateQuota({ creditsLeft: answer.creditsLeft });
    if (answer.record) await records.receive([answer.record]);
    return answer;
  }

  const { mutateAsync, isPending, error, reset } = useMutation({ mutationFn: send, networkMode: 'always' });

  async function run(input) {
    const last = unanswered.current;
    if (last?.running) return undefined;
    const requestId = last && isEqual(last.input, input) ? last.requestId : newId();
    const request = { input, requestId, controller: new AbortController(), running: true };
    unanswered.current = request;
    try {
      const answer = await mutateAsync(request);
      unanswered.current = null;
      if (!answer?.result.crisis) haptics.success();
      return answer;
    } catch (failure) {
      if (request.controller.signal.aborted) return undefined;
      const { code, creditsLeft } = problemOf(failure);
      if (SPENT_ID.includes(code)) unanswered.current = null;
      if (code === 'quota_exhausted') await updateQuota({ creditsLeft });
      haptics.error();
      return undefined;
    } finally {
      request.running = false;
    }
  }

  async function cancel() {
    const request = unanswered.current;
    if (!request?.running) return;
    unanswered.current = null;
    request.controller.abort();
    reset();
    if (await cancelAi(request.requestId).catch(() => false)) return;
    // It may have been paid for already: then sync brings it, and the same id fetches it for free.
    unanswered.current ??= request;
    syncNow();
    updateQuota();
  }

  return { path, run, cancel, reset, busy: isPending, problem: error && problemOf(error) };
}
