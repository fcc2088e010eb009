import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { account, currentAccountKey } from '../stores/account';
import { loadDeviceValues } from '../stores/deviceValues';
import { openTestRecords } from '../stores/records/testing';
import { SignedIn } from '../tabs/signedIn';
import { SignedOut } from '../tabs/signedOut';
import { go } from '../ui';
import { UiProvider } from '../ui/UiProvider';

// A busy machine needs more than the usual second, and a test that passes never waits this long.
configure({ asyncUtilTimeout: 20_000 });

export const USER = { id: '0b0f6c0e-8f5d-4c53-9d0a-3a1f5b7c9e21', email: 'student@example.com', tier: 'free' };

/** A fresh device with `user` signed in and these records in the real store. Nothing syncs. */
export async function setUpDevice({ records = [], user = USER } = {}) {
  await AsyncStorage.clear();
  await loadDeviceValues();
  await account.merge({ user });
  return openTestRecords(records);
}

/** Draws the app's real navigation, on the device as it stands, and opens a link. */
export async function renderApp(link) {
  const queries = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  render(
    <SafeAreaProvider>
      <QueryClientProvider client={queries}>
        <UiProvider>{currentAccountKey() ? <SignedIn /> : <SignedOut />}</UiProvider>
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
  await act(async () => {});
  if (link) await act(async () => go(link));
}
