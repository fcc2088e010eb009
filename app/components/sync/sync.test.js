import { mood } from '#domain/records/journal.js';
import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { updateSyncStatus } from '../../api/sync/status';
import { newId } from '../../device/newId';
import { setPin, unlockJournal } from '../../stores/pin';
import { openRecords, records } from '../../stores/records';
import { memoryStorage } from '../../stores/records/testing/memoryStorage';
import { setUpDevice } from '../../testing';
import { Field, useForm } from '../../ui';
import { UiProvider } from '../../ui/UiProvider';
import { KeptTexts, RejectedMark, SyncNotices, SyncStatus } from './index';
import { KeptTextsScreen } from './KeptTextsScreen';

const createdAt = '2026-03-02T12:00:00.000Z';
const entry = { type: 'mood', id: newId(), data: { createdAt, text: 'At home' } };
const kept = {
  type: 'keptText',
  id: newId(),
  data: { sourceId: entry.id, createdAt, fields: { text: 'On the train' } },
};

const IN_FRONT = { isFocused: () => true, addListener: () => () => {} };

const show = (element) =>
  render(
    <SafeAreaProvider>
      <UiProvider>
        <NavigationContext value={IN_FRONT}>{element}</NavigationContext>
      </UiProvider>
    </SafeAreaProvider>,
  );

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => setUpDevice({ records: [entry, kept] }));

test('using a kept text swaps it with the record’s own', async () => {
  show(<KeptTexts sourceId={entry.id} />);
  press('Use this text');
  expect(await screen.findByText('At home')).toBeTruthy();
  expect(records.get(entry.id).data.text).toBe('On the train');
  await waitFor(() => expect(records.list('keptText').map(({ data }) => data.fields)).toEqual([{ text: 'At home' }]));
});

test('a card whose deck was deleted is brought back with a deck', async () => {
  const [deckId, sourceId] = [newId(), newId()];
  const rest = { deckId, sourceId: deckId, ease: 2.5, intervalDays: 1, dueAt: createdAt };
  const fields = { term: 'candid', meaning: 'frank' };
  await records.save({ type: 'keptText', data: { sourceId, sourceType: 'card', createdAt, fields, rest } });
  show(<KeptTextsScreen />);
  press('Bring it back');
  await waitFor(() => expect(screen.queryByText('candid')).toBeNull());
  expect([records.get(sourceId).data, records.get(deckId).data.name]).toEqual([
    { ...rest, ...fields },
    'Cards brought back',
  ]);
});

test('while the journal is locked, its kept texts are counted and not shown', async () => {
  const data = { sourceId: newId(), createdAt };
  await records.save([
    { type: 'keptText', data: { ...data, sourceType: 'plan', fields: { title: 'Finals' } } },
    { type: 'keptText', data: { ...data, fields: { text: 'Of unknown origin' } } },
  ]);
  await setPin('1234');
  show(<KeptTextsScreen />);
  expect(screen.getByText('Finals')).toBeTruthy();
  expect(screen.queryByText(/On the train|At home|Of unknown origin/)).toBeNull();
  press(/2 texts from your journal/);
  expect(screen.getByText('Your journal is locked')).toBeTruthy();
  act(() => void unlockJournal('1234'));
  expect(screen.getByText('On the train')).toBeTruthy();
});

test('Home is marked until no kept text waits', async () => {
  show(<SyncNotices />);
  expect(screen.getByText('1 text was kept for you')).toBeTruthy();
  await act(() => records.remove(kept.id));
  expect(screen.queryByText(/kept for you/)).toBeNull();
});

test('a draft typed before another device’s text arrived keeps that text when it is saved', async () => {
  function Form() {
    const record = records.get(entry.id);
    const form = useForm({
      initialValues: record.data,
      schema: mood.schema,
      draft: 'entry',
      record,
      onSubmit: (data, { opened }) => records.save({ ...entry, data, opened }),
    });
    return <Field label="Entry" onSubmit={form.submit} {...form.field('text')} />;
  }
  const first = show(<Form />);
  fireEvent.changeText(screen.getByLabelText('Entry'), 'A draft');
  first.unmount();
  await records.save({ ...entry, data: { text: 'From the tablet' } });
  show(<Form />);
  fireEvent(screen.getByLabelText('Entry'), 'submitEditing');
  await waitFor(() => expect(records.get(entry.id).data).toEqual({ createdAt, text: 'A draft' }));
  expect(records.list('keptText').map(({ data }) => data.fields.text)).toContain('From the tablet');
});

test('discarding a kept text can be undone', async () => {
  show(<KeptTexts sourceId={entry.id} />);
  fireEvent.press(screen.getByRole('button', { name: 'Discard the other version' }));
  await waitFor(() => expect(screen.queryByText('On the train')).toBeNull());
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  expect(await screen.findByText('On the train')).toBeTruthy();
});

test.each([
  [{}, 'Getting your records…'],
  [{ hasPulled: true, running: true }, 'Synced'],
  [{ hasPulled: true, waiting: 1 }, 'Syncing…'],
  [{ waiting: 2, failure: 'timeout' }, '2 changes are saved here and will sync later.'],
  [{ progress: 0.049, waiting: 1 }, 'Getting your records… 4%'],
  [{ failure: 'storage_full' }, 'This device’s storage is full.'],
  [{ rejected: 1 }, '1 record is only on this device'],
])('the status line for %j', (status, words) => {
  updateSyncStatus();
  updateSyncStatus(status);
  show(<SyncStatus />);
  expect(screen.getByText(words)).toBeTruthy();
});

test('a rejected record is marked, gives its reason, and can be sent again', async () => {
  const refused = {
    ...entry,
    id: newId(),
    updatedAt: createdAt,
    rejected: 'An account holds at most 500,000 records.',
  };
  const table = await openRecords(memoryStorage());
  await table.commit(() => ({ rows: [{ record: refused, unsent: {} }] }));
  updateSyncStatus({ waiting: 0, failure: null, rejected: 1 });
  show(
    <>
      <RejectedMark record={records.get(entry.id)} />
      <RejectedMark record={refused} />
      <SyncStatus />
    </>,
  );
  expect(screen.getAllByText('Only on this device')).toHaveLength(1);
  fireEvent.press(screen.getByText('1 record is only on this device'));
  expect(await screen.findByText(/at most 500,000 records/)).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await waitFor(() => expect(records.get(refused.id).rejected).toBeUndefined());
});
