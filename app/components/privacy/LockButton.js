import { lockJournal, useSealedPin } from '../../stores/pin';
import { IconButton, useT } from '../../ui';

/** For handing the phone over without leaving the app. It is there only when a PIN is set. */
export function LockButton() {
  const t = useT();
  return useSealedPin() && <IconButton icon="lock-closed-outline" label={t('privacy.lockNow')} onPress={lockJournal} />;
}
