/** The languages that the app and the server's answers are written in. The first stands in for any other. */
export const LANGUAGES = ['en', 'ja'];

export const [DEFAULT_LANGUAGE] = LANGUAGES;
