import { newEntry } from '#domain/journal/entries.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { http } from '../../api/http';
import { loadDeviceValues } from '../../stores/deviceValues';
import { records } from '../../stores/records';
import { renderApp, setUpDevice } from '../../testing';

const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (text) => act(async () => fireEvent.changeText(screen.getByLabelText('Journal entry'), text));
const entries = () => records.list('mood').map(({ data }) => data);

let disk;
beforeEach(async () => {
  jest.spyOn(http, 'get').mockRejectedValue(new Error('No server in this test'));
  disk = await setUpDevice();
});
afterEach(() => jest.restoreAllMocks());

test('a face alone is an entry, and beside words it is their mood', async () => {
  await renderApp('/companion');
  await press('Great', 'radio');
  await type('Then the bus was late');
  await press('Low', 'radio');
  expect(entries()).toHaveLength(1);
  await press('Save entry');
  expect(entries()).toMatchObject([
    { mood: 5, text: '' },
    { mood: 2, text: 'Then the bus was late' },
  ]);
});

test('a half-written entry is back after a restart', async () => {
  await renderApp('/companion');
  await type('Half a thought');
  screen.unmount();
  await loadDeviceValues();
  await renderApp('/companion');
  expect(screen.getByDisplayValue('Half a thought')).toBeTruthy();
});

test('with storage full the error shows, the text stays, and a crisis is still answered', async () => {
  await renderApp('/companion');
  disk.writesLeft = 0;
  await type('I want to die');
  await press('Save entry');
  expect(screen.getByText(/Could not save/, { includeHiddenElements: true })).toBeTruthy();
  expect(screen.getByText('You don’t have to carry this alone')).toBeTruthy();
  expect(screen.getByDisplayValue('I want to die', { includeHiddenElements: true })).toBeTruthy();
  expect(entries()).toEqual([]);
});

test('a help line dials, and a device that cannot call says so', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No phone app'));
  await renderApp('/companion');
  await type('死にたい');
  await press('Save entry');
  await press('Read in English');
  await press(/Call 988/, 'link');
  expect(open).toHaveBeenCalledWith('tel:988');
  expect(screen.getByText(/can’t open that/)).toBeTruthy();
  expect(entries()).toHaveLength(1);
});

test('an edit can still be saved after another device has deleted the entry', async () => {
  const { id } = await records.save({ type: 'mood', data: newEntry({ text: 'First' }, Date.now()) });
  await renderApp(`/companion/entries/${id}`);
  await type('First, and more');
  await act(() => records.remove(id));
  await press('Save');
  await waitFor(() => expect(entries()).toMatchObject([{ text: 'First, and more' }]));
});

async function openReflection(fields) {
  const entry = await records.save({ type: 'mood', data: newEntry({ text: 'A long week' }, Date.now()) });
  const data = { createdAt: new Date().toISOString(), sourceId: entry.id, summary: 'That is a lot.', ...fields };
  const { id } = await records.save({ type: 'reflection', data });
  await renderApp('/companion');
  return () => records.get(id).data;
}

test('a feeling is put right in one tap, and the worry put first becomes the follow-up', async () => {
  const stored = await openReflection({ feelings: ['sad'], offeredFeelings: ['tired'], worries: ['essay', 'rent'] });
  await press('Tired', 'checkbox');
  await press('Put first: rent');
  await press('Keep as a follow-up');
  expect(stored()).toMatchObject({ chosenFeelings: ['tired'], worries: ['rent', 'essay'] });
  expect(records.list('followUp')).toMatchObject([{ data: { text: 'rent', fromJournal: true } }]);
});

test('a face saves after the reflection that was being answered is deleted', async () => {
  await openReflection({ question: 'What comes first?' });
  await press('Answer');
  await press('Delete reflection');
  await press('Good', 'radio');
  expect(entries().at(-1)).toMatchObject({ mood: 4, replyTo: null });
});

test.each([
  ['just now', 0, expect.any(String)],
  ['an hour ago', 3_600_000, null],
])('what is typed answers only a fresh question: one asked %s', async (_when, age, replyTo) => {
  await openReflection({ question: 'What comes first?', createdAt: new Date(Date.now() - age).toISOString() });
  await type('The essay');
  await press('Save entry');
  expect(entries().at(-1)).toMatchObject({ text: 'The essay', replyTo });
});

test('looking back draws a month that has moods', async () => {
  await records.save({ type: 'mood', data: newEntry({ mood: 4, feelings: ['calm'] }, Date.now()) });
  await renderApp('/companion/looking-back');
  expect(screen.getByRole('button', { name: /, Good$/ })).toBeTruthy();
  expect(screen.getByText('Calm')).toBeTruthy();
});
