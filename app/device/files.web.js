import { getDocumentAsync } from 'expo-document-picker';

// Safari reads the link some time after the click.
const LINK_LIFETIME_MS = 60_000;

/** Hands text to the student as a UTF-8 file, as a download. */
export async function shareFile({ name, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFETIME_MS);
}

/** A download leaves no copy with the app. */
export const forgetSharedFiles = () => {};

/** The file that the student picks, as `{name, size, bytes()}`, or null when they cancel. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  return { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
