import { derivedId } from '#domain/ids.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { records } from '../../stores/records';
import { storedTimer } from '../../stores/timer';
import { renderApp, setUpDevice } from '../../testing';

const MINUTE = 60_000;
const NOW = Date.parse('2027-01-06T10:00:00Z');
const subjectId = derivedId('Reading');
const oldSession = { subjectId, mode: 'direct', depth: 3, durationSec: 1800, startAt: '2027-01-05T10:00:00.000Z' };

async function tap(role, name) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}
const press = (name) => tap('button', name);

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await setUpDevice({
    records: [
      { type: 'subject', id: subjectId, data: { name: 'Reading' } },
      { type: 'session', data: { ...oldSession, content: 'Middlemarch', page: 300 } },
    ],
  });
});
afterEach(() => jest.useRealTimers());

test('a timer that was started before there were books is saved whole, in the book that it showed', async () => {
  const startedAt = NOW - 40 * MINUTE;
  const run = { id: derivedId('run'), mode: 'direct', subjectId, workMin: 25, breakMin: 5, cycle: 0, lengthMs: null };
  await storedTimer.set({
    ...run,
    status: 'running',
    sessionStart: startedAt,
    startedAt,
    accumulatedMs: 0,
    phaseMs: 0,
  });
  await renderApp('/timer');
  await press('Full screen');
  await press('Stop');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Up to page'), '310'));
  await press('Save');
  const { durationSec, ...saved } = records.get(run.id).data;
  expect(Math.round(durationSec / 60)).toBe(40);
  expect(saved).toMatchObject({ content: 'Middlemarch', fromPage: 300, page: 310 });
});

test('a book is opened from the shelf and finished with the companion', async () => {
  await renderApp('/books');
  await press('Middlemarch');
  await press('I finished it');
  expect(screen.getByText('You finished Middlemarch')).toBeTruthy();
  expect(records.list('book')).toMatchObject([{ data: { title: 'Middlemarch', state: 'finished' } }]);
});

test('a time limit schedules its alert', async () => {
  await renderApp('/timer');
  await tap('switch', /Time limit/);
  await press('Start');
  const [{ identifier, trigger }] = Notifications.scheduleNotificationAsync.mock.calls.find(
    ([{ trigger }]) => trigger?.date,
  );
  expect([identifier, trigger.date - storedTimer.get().sessionStart]).toEqual(['timeUp', 60 * MINUTE]);
});
