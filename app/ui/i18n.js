import { DEFAULT_LANGUAGE } from '#domain/languages.js';
import { I18n, useMakePlural as pluralsBy } from 'i18n-js';
import memoize from 'lodash/memoize.js';
import * as pluralRules from 'make-plural/plurals';
import { currentLanguage, useLanguage } from '../stores/language';
import { stringsOf } from './strings';

export const translator = memoize((locale) => {
  const i18n = new I18n({ [locale]: stringsOf(locale) }, { locale, defaultLocale: DEFAULT_LANGUAGE });
  i18n.pluralization.register(locale, pluralsBy({ pluralizer: pluralRules[locale] }));
  return (key, values) => i18n.t(key, values);
});

/** `t('timer.round', {count})`, for components: they redraw when the language changes. */
export const useT = () => translator(useLanguage());

/** The same, for a message that is made at one moment, such as an alert. */
export const translate = (key, values) => translator(currentLanguage())(key, values);
