import { DEFAULT_LANGUAGE, LANGUAGES } from '#domain/languages.js';
import { getLocales } from '../device/locales';
import { settings, useSetting } from './settings';

const systemLanguage =
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? DEFAULT_LANGUAGE;

export const currentLanguage = () => settings.get().language ?? systemLanguage;
export const useLanguage = () => useSetting('language') ?? systemLanguage;
