import { useQuery, useQueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop.js';
import { useEffect } from 'react';
import { fetchQuota } from '../../api/ai';
import { useOnline } from '../../device/network';
import { accountValue } from '../../stores/account';
import { useDeviceValue } from '../../stores/deviceValues';

const queryKey = ['quota'];
const FRESH_MS = 10_000;
const lastKnown = accountValue('quota', null);

/**
 * `{quota, failed, refresh}`. `quota` is the result of `GET /ai/quota` with `creditsLeft`, such as `quota.engine`.
 * Offline it is the last one seen, and it is null until there has been one.
 */
export function useQuota() {
  const online = useOnline();
  const stored = useDeviceValue(lastKnown);
  const { data, isError, refetch } = useQuery({
    queryKey,
    queryFn: fetchQuota,
    enabled: online,
    staleTime: FRESH_MS,
    retry: 1,
  });
  useEffect(() => {
    if (data && data !== lastKnown.get()) lastKnown.set(data).catch(noop);
  }, [data]);
  return { quota: data ?? stored, failed: isError, refresh: refetch };
}

/** Gives a function that shows what a reply said of the quota, on every screen. With nothing, it asks anew. */
export function useQuotaUpdate() {
  const queries = useQueryClient();
  return async (fields) => {
    // A balance that was asked for earlier must not land on top of this one.
    await queries.cancelQueries({ queryKey });
    const known = queries.getQueryData(queryKey);
    if (fields && (known || fields.tier)) queries.setQueryData(queryKey, { ...known, ...fields });
    else queries.invalidateQueries({ queryKey });
  };
}
