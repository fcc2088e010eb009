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

test('J4: a half-written entry is back after a restart', async () => {
  await renderApp('/companion');
  await type('Half a thought');
  screen.unmount();
  await loadDeviceValues();
  await renderApp('/companion');
  expect(screen.getByDisplayValue('Half a thought')).toBeTruthy();
});

test('D5: with storage full the error shows, the text stays, and a crisis is still answered', async () => {
  await renderApp('/companion');
  disk.writesLeft = 0;
  await type('I want to die');
  await press('Save entry');
  expect(screen.getByText(/Could not save/, { includeHiddenElements: true })).toBeTruthy();
  expect(screen.getByText('You don’t have to carry this alone')).toBeTruthy();
  expect(screen.getByDisplayValue('I want to die', { includeHiddenElements: true })).toBeTruthy();
  expect(entries()).toEqual([]);
});

test('J7: a help line dials, and a device that cannot call says so', async () => {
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

test('looking back draws a month that has moods', async () => {
  await records.save({ type: 'mood', data: newEntry({ mood: 4, feelings: ['calm'] }, Date.now()) });
  await renderApp('/companion/looking-back');
  expect(screen.getByRole('button', { name: /, Good$/ })).toBeTruthy();
  expect(screen.getByText('Calm')).toBeTruthy();
});
