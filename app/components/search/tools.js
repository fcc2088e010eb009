import once from 'lodash/once.js';
import { hasFocusLock } from '../../device/focusLock';
import { LANGUAGES } from '../../stores/language';
import { translator } from '../../ui';
import INDEX from './tools.json';

/**
 * The index as `{id, link, path, titles, keywords}`. `path` holds locale keys, from the tab down to the tool. Titles and
 * keywords are those of every language, since students ask in either.
 */
export const allTools = once(() =>
  INDEX.filter(({ id }) => id !== 'focusLock' || hasFocusLock).map((tool) => ({
    ...tool,
    titles: LANGUAGES.map((language) => translator(language)(tool.path.at(-1))),
    keywords: LANGUAGES.flatMap((language) => translator(language)(`search.keywords.${tool.id}`).split(/, |、/)),
  })),
);
