import uniq from 'lodash/uniq.js';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../api/sync';
import { syncNow } from '../../api/workspace';
import { useOnline } from '../../device/network';
import { useIsGuest } from '../../stores/account';
import { records } from '../../stores/records';
import { confirm, go, Icon, Tap, Text, TOUCH, translate, trySaving, useT } from '../../ui';

const ICONS = {
  synced: 'cloud-done-outline',
  syncing: 'cloud-upload-outline',
  fetching: 'cloud-download-outline',
  fetchingPart: 'cloud-download-outline',
  storageFull: 'alert-circle-outline',
  offline: 'cloud-offline-outline',
  offlineWaiting: 'cloud-offline-outline',
  failed: 'cloud-offline-outline',
  failedWaiting: 'cloud-offline-outline',
  rejected: 'alert-circle-outline',
};

/** A routine pull is not shown, so that the line stays still while nothing is happening. */
function stateOf({ waiting, rejected, failure, hasPulled, progress }, online) {
  if (!online) return waiting ? 'offlineWaiting' : 'offline';
  if (failure === 'storage_full') return 'storageFull';
  if (failure) return waiting ? 'failedWaiting' : 'failed';
  if (progress !== null) return 'fetchingPart';
  if (waiting) return 'syncing';
  if (rejected) return 'rejected';
  return hasPulled ? 'synced' : 'fetching';
}

async function offerRetry() {
  const refused = records.rejected();
  const again = await confirm({
    title: translate('sync.status.rejected', { count: refused.length }),
    message: translate('sync.rejectedWhy', {
      reasons: uniq(refused.map(({ rejected }) => rejected))
        .slice(0, 3)
        .join('\n'),
    }),
    action: translate('common.tryAgain'),
    cancel: translate('common.close'),
  });
  if (again) await trySaving(records.resendRejected);
}

function GuestStatus() {
  const t = useT();
  return (
    <Tap onPress={() => go('/settings')} style={styles.line}>
      <Icon name="phone-portrait-outline" size={16} tone="secondary" />
      <Text variant="footnote" tone="secondary">
        {t('account.guest.sync')}
      </Text>
    </Tap>
  );
}

/** One quiet line on where the student's records stand. A tap syncs now. */
export function SyncStatus() {
  const t = useT();
  const status = useSyncStatus();
  const state = stateOf(status, useOnline());
  const refused = state === 'rejected';
  const tone = refused ? 'warning' : 'secondary';
  const words = t(`sync.status.${state}`, {
    count: refused ? status.rejected : status.waiting,
    percent: Math.floor(status.progress * 100),
  });
  if (useIsGuest()) return <GuestStatus />;

  return (
    <Tap accessibilityHint={t('sync.now')} onPress={refused ? offerRetry : syncNow} style={styles.line}>
      <Icon name={ICONS[state]} size={16} tone={tone} />
      <Text variant="footnote" tone={tone}>
        {words}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: TOUCH / 2,
  },
});
