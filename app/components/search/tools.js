import { LANGUAGES } from '#domain/languages.js';
import uniq from 'lodash/uniq.js';
import { translator } from '../../ui';

const inEveryLanguage = (key) => LANGUAGES.map((language) => translator(language)(key));

/**
 * The screens that can be searched for, as `{id, link, path, titles, keywords}`. `path` has locale keys, from the tab
 * down to the tool. Titles and keywords are those of every language, since students ask in any.
 */
export const toolsIn = (tabs) =>
  tabs.flatMap(({ name, screens }) =>
    screens
      .flatMap((screen) => screen.views ?? screen)
      .filter(({ search }) => search)
      .map(({ path, title, search }) => {
        const above = screens.slice(1).filter((screen) => path.startsWith(`${screen.path}/`));
        return {
          id: search,
          link: path,
          path: uniq([`tabs.${name}`, ...above.map((screen) => screen.title), title]),
          titles: inEveryLanguage(title),
          keywords: inEveryLanguage(`search.keywords.${search}`).flatMap((words) => words.split(/, |、/)),
        };
      }),
  );
