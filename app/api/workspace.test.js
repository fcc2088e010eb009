import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import times from 'lodash/times.js';
import { AppState } from 'react-native';
import { newId } from '../device/newId';
import { account, currentAccountKey } from '../stores/account';
import { loadDeviceValues } from '../stores/deviceValues';
import { records } from '../stores/records';
import fixture from '../stores/records/testing/fixtures/device-1.json';
import { http } from './http';
import { syncStatus } from './sync';
import { closeWorkspace, eraseWorkspace, openWorkspace, syncNow } from './workspace';

const [A, B] = times(2, () => ({ id: newId() }));
const entry = (text) => ({ type: 'mood', data: { createdAt: '2026-03-02T12:00:00.000Z', text } });
const reply = (fields) => ({ data: { cursor: '0.0.0', serverTime: new Date().toISOString(), ...fields } });
const pushedTexts = () => http.post.mock.calls.flatMap(([, { changes }]) => changes.map(({ data }) => data.text));
const recordKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('records:'));

const goOnline = () => http.get.mockImplementation(async () => reply({ changes: [] }));
const signIn = (user) => account.merge({ user }).then(openWorkspace);
const restart = () => closeWorkspace().then(openWorkspace);

beforeEach(async () => {
  jest.spyOn(http, 'get').mockReset().mockRejectedValue(new Error('Network Error'));
  jest
    .spyOn(http, 'post')
    .mockReset()
    .mockImplementation(async () => reply({ rejected: [] }));
  await AsyncStorage.clear();
  await loadDeviceValues();
  await signIn(A);
});
afterEach(closeWorkspace);

test('400 entries of 2,000 kana all open after a restart, and no stored value nears Android’s 2 MB', async () => {
  await records.save(times(400, () => entry('あ'.repeat(2000))));
  await restart();
  expect(records.list('mood').map(({ data }) => data.text.length)).toEqual(Array(400).fill(2000));
  const stored = await AsyncStorage.multiGet(await recordKeys());
  expect(Math.max(...stored.map(([, text]) => Buffer.byteLength(text)))).toBeLessThan(200_000);
});

test('when async-storage is full the save fails, and what was stored stays', async () => {
  const saved = await records.save(entry('Before'));
  await syncNow();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full (code 13 SQLITE_FULL)'));
  await expect(records.save(entry('After'))).rejects.toThrow('full');
  await restart();
  expect(records.all()).toEqual([saved]);
});

test('another account neither sees nor uploads what is unsent, and it goes when its owner is back', async () => {
  await records.save(entry('Mine'));
  await signIn(B);
  goOnline();
  await syncNow();
  expect([records.all(), pushedTexts()]).toEqual([[], []]);
  await signIn(A);
  await syncNow();
  expect(pushedTexts()).toEqual(['Mine']);
});

test('an edit is sent by itself', async () => {
  goOnline();
  await syncNow();
  await records.save(entry('Soon'));
  await waitFor(() => expect(pushedTexts()).toEqual(['Soon']), { timeout: 10_000 });
});

test.each([
  [
    'a reconnect',
    () => [false, true].forEach((isConnected) => addNetworkStateListener.mock.calls[0][0]({ isConnected })),
  ],
  ['a return to the app', () => AppState.addEventListener.mock.calls.at(-1)[1]('active')],
])('%s starts a sync at once', async (_name, happen) => {
  await syncNow();
  expect(syncStatus()).toMatchObject({ running: false, failure: 'unknown' });
  happen();
  expect(syncStatus().running).toBe(true);
});

test('erasing an account leaves nothing of it, even when a reply comes late, and keeps the other account', async () => {
  await records.save(entry('Stays'));
  const keysOfA = await recordKeys();
  let answer;
  http.get.mockImplementation(() => new Promise((resolve) => (answer = resolve)));
  await signIn(B);
  await records.save(entry('Goes'));
  const late = syncNow();
  await eraseWorkspace(currentAccountKey());
  answer(reply({ changes: fixture.records, cursor: '9.9.mark' }));
  await late;
  expect(await recordKeys()).toEqual(keysOfA);
});

test('a phone’s store of the first release opens', async () => {
  await closeWorkspace();
  await AsyncStorage.multiSet(
    Object.entries(fixture.texts).map(([key, text]) => [`records:${currentAccountKey()}:${key}`, text]),
  );
  await openWorkspace();
  expect(fixture.records.map(({ id }) => records.get(id))).toEqual(
    fixture.records.map((record) => (record.deleted ? undefined : record)),
  );
});
