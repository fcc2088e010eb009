import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { restoreSession } from '../../api/auth';
import { errorCode, http } from '../../api/http';
import { beginSession } from '../../api/session';
import { obstacleTo } from '../../device/server';
import { account, accountKey, currentAccountKey } from '../../stores/account';
import { renderApp, setUpDevice, USER } from '../../testing';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItem: (name) => keychain.get(name) ?? null,
    setItemAsync: async (name, value) => void keychain.set(name, value),
    deleteItemAsync: async (name) => void keychain.delete(name),
  };
});

const SCHOOL = 'https://study.example.com';
const ANSWERS = {
  [`${SCHOOL}/health`]: { status: 'ok' },
  [`${SCHOOL}/auth/signin`]: { token: 'a-secret-token', user: USER },
};
const refusal = (config) =>
  new AxiosError('', '', config, {}, { status: 401, data: { error: { code: 'unauthorized' } } });

beforeEach(async () => {
  SecureStore.keychain.clear();
  await setUpDevice({ user: null });
  http.defaults.adapter = jest.fn(async (config) => {
    const data = ANSWERS[config.baseURL + config.url];
    if (!data) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return { status: 200, data, config };
  });
});

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a phone signs in to the server that was typed, and keeps the token in the keychain alone', async () => {
  await renderApp();
  await press(/^Server/);
  type('Server address', 'mistyped.example.com');
  await press('Save');
  await screen.findByText(/^No Reading Timer server answered/);
  type('Server address', 'Study.Example.com/');
  await press('Save');
  await screen.findByText(SCHOOL);
  // The passkey module is missing here, as it is in Expo Go.
  expect(screen.queryByText('Use a passkey')).toBeNull();

  type('Email', USER.email);
  type('Password', 'a quiet evening');
  await press('Sign in');
  await waitFor(() => expect(currentAccountKey()).toBe(accountKey(SCHOOL, USER.id)));
  expect([...SecureStore.keychain.values()]).toEqual(['a-secret-token']);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(/secret|quiet/);
});

test('a release build says why it cannot reach an address on the local network', async () => {
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  const reason = Platform.OS === 'ios' ? 'local_network' : 'https_only';
  const origins = ['http://192.168.1.20:3000', 'http://study.example.com', SCHOOL];
  expect(origins.map(obstacleTo)).toEqual([reason, 'https_only', undefined]);
  release.restore();
});

test('the app opens signed in while offline, and signed out once its token is gone', async () => {
  await beginSession({ token: 'first', user: USER });
  await restoreSession();
  expect(account.get().user).toEqual(USER);
  SecureStore.keychain.clear();
  await restoreSession();
  expect(account.get()).toMatchObject({ user: null, refused: true });
});

test('a call that carries one account’s data is not sent once another has signed in', async () => {
  await beginSession({ token: 'first', user: USER });
  const first = currentAccountKey();
  await beginSession({ token: 'second', user: { ...USER, id: 'another' } });
  expect(await http.post('/sync', {}, { accountKey: first }).catch(errorCode)).toBe('canceled');
  expect(http.defaults.adapter).not.toHaveBeenCalled();
});

test('a 401 ends the session, unless it was for a token that has since been replaced', async () => {
  await beginSession({ token: 'first', user: USER });
  let refuse;
  http.defaults.adapter = (config) => new Promise((_, reject) => (refuse = () => reject(refusal(config))));
  const late = http.get('/sync').catch(errorCode);
  await beginSession({ token: 'second', user: USER });
  refuse();
  expect([await late, account.get().user]).toEqual(['unauthorized', USER]);

  const current = http.get('/sync').catch(errorCode);
  refuse();
  expect([await current, account.get().user]).toEqual(['unauthorized', null]);
});
