import { useQuery } from '@tanstack/react-query';
import { listPasskeys } from '../../api/passkeys';

/** Asked for even offline, so that the screen shows why it failed and does not wait for ever. */
export const usePasskeys = () =>
  useQuery({ queryKey: ['passkeys'], queryFn: listPasskeys, networkMode: 'always', retry: false });
