import get from 'lodash/get.js';

export const LANGUAGE_NAMES = { en: 'English', ja: 'Japanese' };

/**
 * `wording({en, ja})(language)(key, values)` fills a phrase's `%{name}` slots, as the app's locale files do. The values
 * go in once and as they are, so a user's text cannot act as a template.
 */
export const wording = (books) => (language) => (key, values) =>
  get(books[language], key).replace(/%\{(\w+)\}/g, (_slot, name) => values[name]);
