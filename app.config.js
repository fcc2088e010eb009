import { LANGUAGES } from './domain/languages.js';

/** app.json, and the languages that the system may offer for this app. */
export default ({ config }) => ({
  ...config,
  plugins: [['expo-localization', { supportedLocales: LANGUAGES }], ...config.plugins],
});
