import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import noop from 'lodash/noop.js';
import once from 'lodash/once.js';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { keepFinishingRequests, restoreSession } from './api/auth';
import { refreshUser } from './api/profile';
import { openWorkspace, syncNow } from './api/workspace';
import { askToKeepStorage, keepForOffline } from './device/install';
import { describePage } from './device/page';
import { account, useAccountKey } from './stores/account';
import { loadDeviceValues } from './stores/deviceValues';
import { useLanguage } from './stores/language';
import { SignedOut } from './tabs/signedOut';
import { FaultBoundary } from './ui/FaultBoundary';
import { translate } from './ui/i18n';
import { toast } from './ui/messages';
import { UiProvider } from './ui/UiProvider';

/** Draws `children(value)` once `load` has resolved, and hands a failure to the FaultBoundary. */
function After({ load, children }) {
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    load().then(
      (value) => setOutcome({ value }),
      (error) => setOutcome({ error }),
    );
  }, [load]);
  if (outcome?.error) throw outcome.error;
  return outcome && children(outcome.value);
}

const loadSignedIn = () => import('./tabs/signedIn');
// It comes over the network while the first screen is drawn.
loadSignedIn().catch(noop);

async function openSignedIn() {
  const [{ SignedIn }] = await Promise.all([loadSignedIn(), openWorkspace()]);
  askToKeepStorage();
  return SignedIn;
}

const openSignedOut = () => openWorkspace().then(() => SignedOut);

const install = once(async () => {
  await loadSignedIn().catch(noop);
  keepForOffline((reload) =>
    toast(translate('update.ready'), { action: { label: translate('update.reload'), onPress: reload } }),
  );
});

/** What waits until the first screen has been painted. */
function catchUp() {
  syncNow();
  // Offline, the stored user stands. A refused token is handled by `http`.
  if (account.get().user) refreshUser().catch(noop);
  install();
}

/** All that belongs to one account, or to none. It is built anew when the account changes, caches included. */
function Workspace({ screens: Screens }) {
  const [queries] = useState(() => new QueryClient());
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => void requestAnimationFrame(() => setTimeout(catchUp)), []);
  useEffect(keepFinishingRequests, []);
  return (
    <QueryClientProvider client={queries}>
      <UiProvider>
        <Screens />
      </UiProvider>
    </QueryClientProvider>
  );
}

function CurrentAccount() {
  const accountKey = useAccountKey();
  const language = useLanguage();
  useEffect(() => describePage({ language }), [language]);
  return (
    <After key={accountKey} load={accountKey ? openSignedIn : openSignedOut}>
      {(screens) => <Workspace screens={screens} />}
    </After>
  );
}

const start = () => loadDeviceValues().then(restoreSession);

export function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <FaultBoundary onFault={SplashScreen.hide}>
        <After load={start}>{() => <CurrentAccount />}</After>
      </FaultBoundary>
    </SafeAreaProvider>
  );
}
