/** The browser's languages. Expo's version also works out their number formats, which the first screen would wait for. */
export const getLocales = () =>
  navigator.languages.map((languageTag) => ({ languageTag, languageCode: languageTag.split('-')[0] }));
