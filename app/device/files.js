import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import attempt from 'lodash/attempt.js';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** Hands text to the student as a UTF-8 file, through the share sheet. */
export async function shareFile({ name, mimeType, text }) {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/**
 * Removes the copies that sharing leaves, which can hold the whole journal. That cannot be done as the sheet closes,
 * since the app that was chosen may read its file later. It fails only when there are none.
 */
export const forgetSharedFiles = () => void attempt(() => sharedFolder().delete());

/**
 * The file that the student picks, as `{name, size, bytes()}`, or null when they cancel.
 * Any type can be picked, because Android's file providers disagree on what a CSV file's type is.
 */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, bytes: () => file.bytes() };
}
