import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { keepFinishingRequests, restoreSession } from './api/auth';
import { openWorkspace } from './api/workspace';
import { KeptRecordsOffer } from './components/account';
import { CancelSender } from './components/ai';
import { describePage } from './device/page';
import { useAccountKey } from './stores/account';
import { loadDeviceValues } from './stores/deviceValues';
import { useLanguage } from './stores/language';
import { Navigation } from './tabs/Navigation';
import { FaultBoundary } from './ui/FaultBoundary';
import { UiProvider } from './ui/UiProvider';

/** Draws its children once `load` has resolved, and hands a failure to the FaultBoundary. */
function After({ load, children }) {
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    load().then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
  }, [load]);
  if (outcome?.error) throw outcome.error;
  return outcome && children;
}

/** All that belongs to one account, or to none. It is built anew when the account changes, caches included. */
function Workspace({ signedIn }) {
  const [queries] = useState(() => new QueryClient());
  useEffect(() => SplashScreen.hide(), []);
  useEffect(keepFinishingRequests, []);
  return (
    <QueryClientProvider client={queries}>
      <UiProvider>
        <Navigation signedIn={signedIn} />
        <KeptRecordsOffer />
        <CancelSender />
      </UiProvider>
    </QueryClientProvider>
  );
}

function CurrentAccount() {
  const accountKey = useAccountKey();
  const language = useLanguage();
  useEffect(() => describePage({ language }), [language]);
  return (
    <After key={accountKey} load={openWorkspace}>
      <Workspace signedIn={Boolean(accountKey)} />
    </After>
  );
}

const start = () => loadDeviceValues().then(restoreSession);

export function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <FaultBoundary onFault={SplashScreen.hide}>
        <After load={start}>
          <CurrentAccount />
        </After>
      </FaultBoundary>
    </SafeAreaProvider>
  );
}
