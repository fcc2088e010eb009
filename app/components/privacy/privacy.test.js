import { newEntry } from '#domain/journal/entries.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { covers } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { account } from '../../stores/account';
import { isJournalLocked, setPin, unlockJournal } from '../../stores/pin';
import { renderApp, setUpDevice, USER } from '../../testing';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => {
  const covers = new Set();
  return {
    covers,
    enableAppSwitcherProtectionAsync: async () => covers.add('ios'),
    disableAppSwitcherProtectionAsync: async () => covers.delete('ios'),
    preventScreenCaptureAsync: async () => covers.add('android'),
    allowScreenCaptureAsync: async () => covers.delete('android'),
  };
});

const BIOMETRICS = 'Open with face or fingerprint';
const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const secret = () => screen.queryByText('A secret', { includeHiddenElements: true });
const appBecomes = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([event, hear]) => event === 'change' && hear(state)));

async function enter(pin) {
  for (const name of pin) await press(name);
}

beforeEach(async () => {
  const lastWeek = Date.now() - 7 * 86_400_000;
  await setUpDevice({ records: [{ type: 'mood', data: newEntry({ text: 'A secret' }, lastWeek) }] });
  await setPin('2580');
});

test.each(['inactive', 'background'])('the journal needs the PIN, and again once the app is %s', async (state) => {
  await renderApp('/companion');
  await enter('0000');
  expect(screen.getByText(/isn’t the PIN/)).toBeTruthy();
  expect(secret()).toBeNull();
  await enter('2580');
  expect(secret()).toBeTruthy();
  await appBecomes(state);
  await appBecomes('active');
  expect(secret()).toBeNull();
});

test('the app is hidden from the app switcher from when the journal opens until it is back in front, locked', async () => {
  await renderApp('/companion');
  expect([...covers]).toEqual([]);
  await enter('2580');
  expect([...covers]).toEqual([Platform.OS]);
  await appBecomes('background');
  expect([...covers]).toEqual([Platform.OS]);
  await appBecomes('active');
  expect([...covers]).toEqual([]);
});

test('a face or fingerprint opens the journal once that is turned on, and the phone’s passcode does not', async () => {
  await renderApp('/settings/pin');
  expect(screen.queryByRole('button', { name: BIOMETRICS })).toBeNull();
  await enter('2580');
  await screen.findByText(BIOMETRICS);
  await press(new RegExp(BIOMETRICS), 'switch');
  await press('Lock now');

  authenticateAsync.mockResolvedValueOnce({ success: false }).mockResolvedValueOnce({ success: true });
  await press(BIOMETRICS);
  expect(isJournalLocked()).toBe(true);
  await press(BIOMETRICS);
  expect(isJournalLocked()).toBe(false);
  expect(authenticateAsync).toHaveBeenLastCalledWith(expect.objectContaining({ disableDeviceFallback: true }));
});

test('a guest’s forgotten PIN is removed with the phone’s screen lock', async () => {
  await account.merge({ user: null, guest: true });
  await setPin('2580');
  await renderApp('/companion');
  await press('Forgot PIN?');
  await screen.findByText('Remove PIN');
  authenticateAsync.mockResolvedValueOnce({ success: true });
  await press('Remove PIN');
  expect(secret()).toBeTruthy();
});

test('a PIN belongs to its account, and opening one opens no other', async () => {
  await account.merge({ user: { ...USER, id: 'another' } });
  expect(isJournalLocked()).toBe(false);
  await setPin('2580');
  expect(unlockJournal('2580')).toBe(true);
  await account.merge({ user: USER });
  expect(isJournalLocked()).toBe(true);
});

test('a new PIN that cannot be stored leaves the old one', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Full'));
  await expect(setPin('1111')).rejects.toThrow('Full');
  expect([unlockJournal('1111'), unlockJournal('2580')]).toEqual([false, true]);
});
