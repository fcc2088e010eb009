import { Platform } from 'react-native';
import { KeptRecordsOffer } from '../components/account';
import { CancelSender } from '../components/ai';
import { useFocusLockNotice } from '../components/focusLock';
import { TimerKeeper } from '../components/timer';
import { Navigation } from './Navigation';
import { TabBar } from './TabBar';
import { tabsOn } from './table';

const TABS = tabsOn(Platform.OS);

/** The app after Sign in. On the web, all that only this needs is a second script, which Sign in does not wait for. */
export function SignedIn() {
  useFocusLockNotice();
  return (
    <>
      <Navigation tabs={TABS} tabBar={TabBar}>
        <TimerKeeper />
      </Navigation>
      <KeptRecordsOffer />
      <CancelSender />
    </>
  );
}
