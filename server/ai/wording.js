import get from 'lodash/get.js';

export const LANGUAGE_NAMES = { en: 'English', ja: 'Japanese' };

/** Fills `%{name}` slots, as the app's locale files do. Values go in once, so a user's text cannot act as a template. */
export const fill = (phrase, values) => phrase.replace(/%\{(\w+)\}/g, (_slot, name) => values[name]);

/** `wording({en, ja})(language)(key, values)` is that language's phrase, filled. */
export const wording = (books) => (language) => (key, values) => fill(get(books[language], key), values);
