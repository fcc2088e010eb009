import { syncStatus } from '../../api/sync';
import { syncNow } from '../../api/workspace';
import { confirm, translate } from '../../ui';

// Long enough for a small account's first sync, which is then no reason to ask.
const PATIENCE_MS = 4000;

/** Resolves to whether an export should go ahead. While this device holds only part of the account, the student decides. */
export async function mayExport() {
  const { incomplete, progress } = syncStatus();
  if (incomplete && progress === null) {
    await Promise.race([syncNow(), new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
  }
  if (!syncStatus().incomplete) return true;
  return confirm({
    title: translate('sync.partial.title'),
    message: translate('sync.partial.message'),
    action: translate('sync.partial.action'),
  });
}
