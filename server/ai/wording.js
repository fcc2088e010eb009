import { readFileSync } from 'node:fs';
import get from 'lodash/get.js';
import memoize from 'lodash/memoize.js';

const names = new Intl.DisplayNames('en', { type: 'language' });

/** "Japanese" for "ja", as a model's instructions name it. */
export const languageName = (language) => names.of(language);

/** Fills `%{name}` slots, as the app's locale files do. Values go in once, so a user's text cannot act as a template. */
export const fill = (phrase, values) => phrase.replace(/%\{(\w+)\}/g, (_slot, name) => values[name]);

/** All of a task's phrases in one language: `tasks/<folder>/wording/<language>.json`. */
export const phrasesOf = memoize(
  (folder, language) =>
    JSON.parse(readFileSync(new URL(`tasks/${folder}/wording/${language}.json`, import.meta.url), 'utf8')),
  (folder, language) => `${folder} ${language}`,
);

/** `wording(folder)(language)(key, values)` is that phrase, filled. */
export const wording = (folder) => (language) => (key, values) => fill(get(phrasesOf(folder, language), key), values);
