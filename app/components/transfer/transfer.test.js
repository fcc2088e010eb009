import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickFile, shareFile } from '../../device/files';
import { records } from '../../stores/records';
import { renderApp, setUpDevice } from '../../testing';

jest.mock('../../device/files', () => ({ pickFile: jest.fn(), shareFile: jest.fn(async () => {}) }));

const CSV = 'Project,Start date,Start time,Duration\n英語,03/04/2020,09:00,0:45:00\n英語,03/04/2020,11:00,0:00:20\n';

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

async function choose(text, file) {
  pickFile.mockResolvedValue({
    name: 'file.csv',
    size: text.length,
    bytes: async () => new TextEncoder().encode(text),
    ...file,
  });
  const disk = await setUpDevice();
  await renderApp('/settings/import');
  await press('Choose a file');
  return disk;
}

afterEach(() => jest.restoreAllMocks());

test('asks about the dates, previews, imports and exports', async () => {
  await choose(CSV);
  await screen.findByText('Which date is 03/04/2020?');
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  await press(/Apr 3, 2020/, 'radio');
  await screen.findByText('Shorter than a minute');
  expect(records.list('session')).toEqual([]);

  await press('Add 1 session');
  await screen.findByText('1 session, 1 subject');
  await press(/Export sessions as CSV/);
  await waitFor(() => expect(shareFile.mock.lastCall[0].text).toContain('2020-04-03,09:00,英語,45,3,direct'));
});

test('a file past the limit is refused without being read', async () => {
  const bytes = jest.fn();
  await choose('', { size: 21 * 2 ** 20, bytes });
  await screen.findByText(/over 20 MB/);
  expect(bytes).not.toHaveBeenCalled();
});

test('a save that fails part of the way says so, and the rest can be added', async () => {
  await choose(Array.from({ length: 600 }, (_, at) => `<b>term ${at}</b>\tmeaning`).join('\n'));
  const { save } = records;
  jest.spyOn(records, 'save').mockImplementationOnce(save).mockRejectedValueOnce(new Error('disk full'));
  await press('Add 600 cards');
  await screen.findByText(/^Only part of the file/);
  expect(records.list('card')).toHaveLength(499);

  await press('Add the rest');
  await screen.findByText('600 cards, 1 deck');
  expect([records.list('card').length, records.list('deck').length]).toEqual([600, 1]);
  expect(records.list('card')[0].data.term).toBe('term 0');
});
