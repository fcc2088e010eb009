import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { updateSyncStatus } from '../../api/sync/status';
import { newId } from '../../device/newId';
import { openRecords, records } from '../../stores/records';
import { memoryStorage } from '../../stores/records/testing/memoryStorage';
import { setUpDevice } from '../../testing';
import { UiProvider } from '../../ui/UiProvider';
import { KeptTexts, RejectedMark, SyncStatus } from './index';

const createdAt = '2026-03-02T12:00:00.000Z';
const entry = { type: 'mood', id: newId(), data: { createdAt, text: 'At home' } };
const kept = {
  type: 'keptText',
  id: newId(),
  data: { sourceId: entry.id, createdAt, fields: { text: 'On the train' } },
};

const show = (element) =>
  render(
    <SafeAreaProvider>
      <UiProvider>{element}</UiProvider>
    </SafeAreaProvider>,
  );

beforeEach(() => setUpDevice({ records: [entry, kept] }));

test('a kept text is offered back, and stays until the record holds it', async () => {
  const onRestore = jest.fn();
  show(<KeptTexts sourceId={entry.id} onRestore={onRestore} />);
  fireEvent.press(screen.getByRole('button', { name: 'Use this text' }));
  expect(onRestore).toHaveBeenCalledWith({ text: 'On the train' });
  expect(screen.getByText('On the train')).toBeTruthy();

  await act(() => records.save({ ...entry, data: { text: 'On the train' } }));
  await waitFor(() => expect(records.list('keptText')).toEqual([]));
});

test('discarding a kept text can be undone', async () => {
  show(<KeptTexts sourceId={entry.id} onRestore={() => {}} />);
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
