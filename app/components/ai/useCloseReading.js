import { useQuery } from '@tanstack/react-query';
import { fetchFollowUp } from '../../api/ai';
import { syncNow } from '../../api/workspace';
import { useOnline } from '../../device/network';
import { currentAccountKey } from '../../stores/account';
import { records } from '../../stores/records';

const POLL_MS = 2000;
const NOT_BEGUN = { done: 0, total: 0, ahead: 0 };

async function check(recordId) {
  const accountKey = currentAccountKey();
  const { result, record } = await fetchFollowUp(recordId, { accountKey });
  if (result.pending || accountKey !== currentAccountKey()) return result;
  // The server has it as deleted until this device's Undo arrives.
  if (record?.deleted) return syncNow().then(() => ({ ...NOT_BEGUN, pending: true }));
  if (record) await records.receive([record]);
  syncNow();
  return result;
}

/**
 * `{done, total, ahead}` while the server is still at the close reading of a grade, and otherwise null. `ahead` counts
 * the readings before it, and `total` is 0 until known. When it ends, the record in the store is brought up to date.
 */
export function useCloseReading(record) {
  const online = useOnline();
  const isPending = record?.data.closeReading === 'pending';
  const { data } = useQuery({
    queryKey: ['followUp', record?.id],
    queryFn: () => check(record.id),
    enabled: online && isPending,
    retry: false,
    refetchInterval: ({ state }) => state.data?.pending !== false && POLL_MS,
  });
  return isPending && data?.pending !== false ? (data ?? NOT_BEGUN) : null;
}
