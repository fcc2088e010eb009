import { newEntry } from '#domain/journal/entries.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { account } from '../../stores/account';
import { isJournalLocked, setPin, unlockJournal } from '../../stores/pin';
import { renderApp, setUpDevice, USER } from '../../testing';

const secret = () => screen.queryByText('A secret', { includeHiddenElements: true });
const appBecomes = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([event, hear]) => event === 'change' && hear(state)));

async function enter(pin) {
  for (const name of pin) await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(async () => {
  const lastWeek = Date.now() - 7 * 86_400_000;
  await setUpDevice({ records: [{ type: 'mood', data: newEntry({ text: 'A secret' }, lastWeek) }] });
  await setPin('2580');
});

test.each(['inactive', 'background'])('J5: the journal needs the PIN, and again once the app is %s', async (state) => {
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
