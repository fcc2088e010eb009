import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareFile } from '../../device/files';
import { renderApp, setUpDevice } from '../../testing';
import { trySaving } from '../../ui';

jest.mock('../../device/files');

test('a failed save is in the log that About shares, with the version and without the student’s text', async () => {
  await setUpDevice();
  await renderApp('/settings/about');
  expect(screen.getByText('No errors so far')).toBeTruthy();

  const error = new TypeError('Cannot read "my secret entry"');
  await act(async () => Promise.all([1, 2].map(() => trySaving(() => Promise.reject(error)))));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share the log' })));

  const [[{ text }]] = shareFile.mock.calls;
  expect(text).toMatch(/^Reading Timer \d+\.\d+\.\d+ on \w+.*\n\n\S+ ×2 save TypeError\n.*about\.test\.js/);
  expect(text).not.toContain('secret');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Clear the log' })));
  expect(screen.getByText('No errors so far')).toBeTruthy();
});
