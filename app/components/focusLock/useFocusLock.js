import { useQuery, useQueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop.js';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { focusLockModule, hasFocusLock } from '../../device/focusLock';
import { canShowNotice, hideFocusLockNotice, showFocusLockNotice } from '../../device/focusLockNotice';
import { trySaving, useT } from '../../ui';

const LOCK = ['focusLock'];
// These calls never leave the phone, so being offline must not pause them.
const ON_DEVICE = { networkMode: 'always', retry: false };

const isInBuild = () => hasFocusLock && Boolean(focusLockModule());
const statusOf = ({ enabled, permitted }) => (enabled ? (permitted ? 'on' : 'needsPermission') : 'off');

/**
 * The lock's `status` (off, on, needsPermission, or unavailable; undefined until read), its `blockedPackages`, whether
 * its notice may show (`noticeAllowed`), and `change({enabled?, blockedPackages?})`, which resolves to true if stored.
 */
export function useFocusLock() {
  const queries = useQueryClient();
  const { data, isError, refetch } = useQuery({
    ...ON_DEVICE,
    queryKey: LOCK,
    enabled: isInBuild(),
    queryFn: async () => ({ ...(await focusLockModule().read()), noticeAllowed: await canShowNotice() }),
  });

  // Permissions are given and taken away in system settings, so they are read again on every return.
  useEffect(() => {
    if (!isInBuild()) return undefined;
    const listener = AppState.addEventListener('change', (state) => state === 'active' && refetch());
    return () => listener.remove();
  }, [refetch]);

  async function change(fields) {
    const { enabled, blockedPackages } = queries.setQueryData(LOCK, (lock) => ({ ...lock, ...fields }));
    const stored = await trySaving(() =>
      focusLockModule()
        .write(enabled, blockedPackages)
        .then(() => true),
    );
    if (!stored || 'enabled' in fields) await refetch();
    return stored;
  }

  return { ...data, status: isError || !isInBuild() ? 'unavailable' : data && statusOf(data), change };
}

/** The apps that can be blocked, by name. */
export const useLaunchableApps = () =>
  useQuery({
    ...ON_DEVICE,
    queryKey: ['launchableApps'],
    queryFn: async () => (await focusLockModule().listApps()).sort((a, b) => a.label.localeCompare(b.label)),
  });

/** Keeps the persistent notification in step with the lock. The shell calls it once. */
export function useFocusLockNotice() {
  const t = useT();
  const { status, noticeAllowed } = useFocusLock();
  useEffect(() => {
    if (!status || status === 'unavailable') return;
    const words = { title: t('focusLock.notice'), body: t('focusLock.noticeBody'), channel: t('focusLock.title') };
    (status === 'on' ? showFocusLockNotice(words) : hideFocusLockNotice()).catch(noop);
  }, [status, noticeAllowed, t]);
}
