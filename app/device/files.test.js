import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { forgetSharedFiles, shareFile } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

test('a shared file outlives its sheet, and no copy is left once it is forgotten', async () => {
  forgetSharedFiles();
  for (const text of ['An earlier export', '今日は疲れた'])
    await shareFile({ name: 'export.json', mimeType: 'application/json', text });
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(await file.text()).toBe('今日は疲れた');

  forgetSharedFiles();
  expect(file.exists).toBe(false);
});
