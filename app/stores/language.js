import { getLocales } from 'expo-localization';
import { settings, useSetting } from './settings';

export const LANGUAGES = ['en', 'ja'];

const systemLanguage = getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';

export const currentLanguage = () => settings.get().language ?? systemLanguage;
export const useLanguage = () => useSetting('language') ?? systemLanguage;
