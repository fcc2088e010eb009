import { I18n } from 'i18n-js';
import memoize from 'lodash/memoize.js';
import en from '../../assets/locales/en.json';
import ja from '../../assets/locales/ja.json';
import { currentLanguage, useLanguage } from '../stores/language';

const i18n = new I18n({ en, ja }, { defaultLocale: 'en' });
// Japanese has one form for every count.
i18n.pluralization.register('ja', (_, count) => (count === 0 ? ['zero', 'other'] : ['other']));

export const translator = memoize((locale) => (key, values) => i18n.t(key, { ...values, locale }));

/** `t('timer.round', {count})`, for components: they redraw when the language changes. */
export const useT = () => translator(useLanguage());

/** The same, for a message that is made at one moment, such as an alert. */
export const translate = (key, values) => translator(currentLanguage())(key, values);
