import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** The clipboard's text. It is empty too when the system refuses, as a browser does on a plain-http page. */
export const readClipboard = () => getStringAsync().catch(() => '');

/** Resolves to whether the text was copied. */
export const copyText = (text) => setStringAsync(text).catch(() => false);
