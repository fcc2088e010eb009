import { useQuery } from '@tanstack/react-query';
import { fetchPrice } from '../../api/ai';
import { syncNow } from '../../api/workspace';
import { useOnline } from '../../device/network';

/**
 * Whether a repeat of a request costs nothing. Give null for an input that no saved result has, since a draft stays on
 * the device. A repeat counts as free until the server says otherwise: run it with `{free: true}`, which is never charged.
 */
export function useIsFree(path, input) {
  const online = useOnline();
  const { data: cost } = useQuery({
    queryKey: ['price', path, input],
    // The server must first hear of a deletion, or of its Undo.
    queryFn: () => syncNow().then(() => fetchPrice(path, input)),
    enabled: online && Boolean(input),
    gcTime: 0,
    retry: false,
  });
  return Boolean(input) && !cost;
}
