import { syncStatus } from '../../api/sync';
import { confirm, translate } from '../../ui';

/** Resolves to whether an export should go ahead. While this device holds only part of the account, the student decides. */
export const mayExport = async () =>
  !syncStatus().incomplete ||
  confirm({
    title: translate('sync.partial.title'),
    message: translate('sync.partial.message'),
    action: translate('sync.partial.action'),
  });
