import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands text to the student as a UTF-8 file, through the share sheet. */
export async function shareFile({ name, mimeType, text }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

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
