import { SKIP_REASONS } from '#domain/transfer/planImport.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pickFile, shareFile } from '../../device/files';
import { records } from '../../stores/records';
import { renderApp, setUpDevice } from '../../testing';
import { translator } from '../../ui/i18n';

jest.mock('../../device/files', () => ({ pickFile: jest.fn(), shareFile: jest.fn(async () => {}) }));

const CSV = 'Project,Start date,Start time,Duration\n英語,03/04/2020,09:00,0:45:00\n英語,03/04/2020,11:00,0:00:20\n';
const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));

async function choose(file) {
  pickFile.mockResolvedValue({
    name: 'toggl.csv',
    size: CSV.length,
    bytes: async () => new TextEncoder().encode(CSV),
    ...file,
  });
  await setUpDevice();
  await renderApp('/settings/import');
  await press(/Choose a CSV file/);
}

afterEach(() => jest.restoreAllMocks());

test('asks about the dates, previews, imports and exports', async () => {
  await choose();
  await screen.findByText('Which date is 03/04/2020?');
  expect(screen.queryByText('Add 1 session')).toBeNull();
  await press(/Apr 3, 2020/, 'radio');
  expect(screen.getByText('Shorter than a minute')).toBeTruthy();
  expect(records.list('session')).toEqual([]);

  await press('Add 1 session');
  await screen.findByText('1 session was added');
  await press(/Export sessions as CSV/);
  expect(shareFile.mock.lastCall[0].text).toContain('2020-04-03,09:00,英語,45,3,direct');
});

test('a file past the limit is refused without being read', async () => {
  const bytes = jest.fn();
  await choose({ size: 21 * 2 ** 20, bytes });
  await screen.findByText(/over 20 MB/);
  expect(bytes).not.toHaveBeenCalled();
});

test('a failed save is said, and the preview stays', async () => {
  await choose();
  await screen.findByText('Which date is 03/04/2020?');
  await press(/Apr 3, 2020/, 'radio');
  jest.spyOn(records, 'save').mockRejectedValue(new Error('disk full'));
  await press('Add 1 session');
  await screen.findByText(/Could not save/);
  expect(screen.getByRole('button', { name: 'Add 1 session' })).toBeEnabled();
});

test.each(['en', 'ja'])('every reason for skipping a row has words in %s', (language) => {
  expect(Object.keys(translator(language)('transfer.skipped'))).toEqual(SKIP_REASONS);
});
