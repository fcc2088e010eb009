import { sealPassword, tryPin } from '#domain/journal/pin.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../device/newId';
import { account, accountKey, findLocalAccount, GUEST_KEY } from '../stores/account';
import { loadDeviceValues } from '../stores/deviceValues';
import { draft } from '../stores/drafts';
import { records } from '../stores/records';
import { settings } from '../stores/settings';
import { storedTimer } from '../stores/timer';
import { enterAccount, recordsToOffer, restoreSession } from './auth';
import { http } from './http';
import { proofFor, readKeptRecords, takeKeptRecords } from './keptRecords';
import { endSession, startAsGuest } from './session';
import { closeWorkspace, openWorkspace } from './workspace';

const [MEI, KEN] = ['mei', 'ken'].map((name) => ({ id: newId(), email: `${name}@example.com` }));
const keyOf = (user) => accountKey(null, user.id);
const entry = (text) => ({ type: 'mood', data: { createdAt: '2026-03-02T12:00:00.000Z', text } });
const textsOf = (list) => list.map(({ data }) => data.text);

const enter = (user) => enterAccount({ token: 'a token', user }, 'a quiet evening').then(openWorkspace);
const leave = () => endSession().then(openWorkspace);

async function asGuest(work) {
  await startAsGuest().then(openWorkspace);
  await work();
  await leave();
}

async function startWith(stored) {
  await AsyncStorage.multiSet(Object.entries(stored).map(([key, value]) => [`value:${key}`, JSON.stringify(value)]));
  await loadDeviceValues().then(restoreSession);
}

beforeEach(async () => {
  http.defaults.adapter = () => Promise.reject(new Error('Network Error'));
  await AsyncStorage.clear();
  await loadDeviceValues();
});
afterEach(closeWorkspace);

test('a guest’s running timer carries on in the account', async () => {
  const running = { status: 'running', startedAt: 1 };
  await enter(MEI);
  await storedTimer.set({ status: 'idle' });
  await leave();
  await asGuest(() => storedTimer.set(running));
  await enter(MEI);
  expect([storedTimer.get(), findLocalAccount(GUEST_KEY)]).toEqual([running, undefined]);
});

test('a guest’s draft never replaces the account’s own, and waits until there is room for it', async () => {
  await enter(MEI);
  await draft('entry').set({ text: 'The account’s' });
  await leave();
  await asGuest(() => draft('entry').set({ text: 'The guest’s' }));
  await enter(MEI);
  expect(draft('entry').get().text).toBe('The account’s');
  await draft('entry').set(null);
  await takeKeptRecords(GUEST_KEY, keyOf(MEI));
  expect(draft('entry').get().text).toBe('The guest’s');
});

test('with no room for a guest’s records, the sign-in goes ahead and they stay to be offered', async () => {
  await asGuest(() => records.save(entry('Mine')));
  const multiSet = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementation((pairs) =>
    pairs[0][0].startsWith('records:') ? Promise.reject(new Error('Full')) : multiSet(pairs),
  );
  await enter(MEI);
  AsyncStorage.multiSet.mockImplementation(multiSet);
  expect([recordsToOffer.get(), textsOf(await readKeptRecords(GUEST_KEY))]).toEqual([GUEST_KEY, ['Mine']]);
  await takeKeptRecords(GUEST_KEY, keyOf(MEI));
  expect(textsOf(records.all())).toEqual(['Mine']);
});

test('version 1.0 kept no password, so its records open only to their own email on their own server', async () => {
  await startWith({ localAccounts: [{ key: 'gone', email: MEI.email }] });
  const proof = () => proofFor(findLocalAccount('gone'));
  await enter(KEN);
  expect([proof(), recordsToOffer.get()]).toEqual(['email', null]);
  await enter(MEI);
  expect([proof(), recordsToOffer.get()]).toEqual(['nothing', 'gone']);
  await account.merge({ serverUrl: 'https://elsewhere.example.com' });
  expect(proof()).toBe('email');
});

test('version 1.0’s settings stay with the accounts that had them, and pass to no other', async () => {
  const released = { textScale: 150, language: 'ja', breakAlerts: false, longTimerAlert: true, dailyReminder: '19:00' };
  await startWith({ settings: released, localAccounts: [{ key: keyOf(MEI), email: MEI.email }] });
  await enter(KEN);
  expect(settings.get()).toMatchObject({ textScale: 100, language: 'ja', breakAlerts: true, dailyReminder: null });
  await settings.merge({ textScale: 200 });
  await enter(MEI);
  expect(settings.get()).toMatchObject(released);
});

test('what is kept of a password knows it from any keyboard, and is too short to give it away', () => {
  const sealed = sealPassword('a quiet evening', 'salt');
  const opens = (typed) => tryPin(sealed, typed, 0).opens;
  expect([opens('ａ quiet evening'), opens('a quiet morning'), sealed.hash.length]).toEqual([true, false, 5]);
});
