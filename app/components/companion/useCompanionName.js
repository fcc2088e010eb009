import { derivedId } from '#domain/ids.js';
import { useRecord } from '../../stores/records';
import { useT } from '../../ui';

/** One record for each account, whichever device names the companion first. */
export const COMPANION_ID = derivedId('companion');

export function useCompanionName() {
  const t = useT();
  return useRecord(COMPANION_ID)?.data.name ?? t('companion.defaultName');
}
