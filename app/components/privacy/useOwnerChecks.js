import { useQuery } from '@tanstack/react-query';
import { ownerChecks } from '../../device/biometrics';

/** `{biometrics, screenLock}`: how this device can know its owner. Both are undefined until it has said. */
export const useOwnerChecks = () =>
  useQuery({ queryKey: ['ownerChecks'], queryFn: ownerChecks, networkMode: 'always', retry: false }).data ?? {};
