import { DEFAULT_LANGUAGE, LANGUAGES } from '@embellie/domain/languages';
import { getLocales } from 'expo-localization';

const deviceLanguages = getLocales().map(({ languageCode }) => languageCode);

export const locale = {
  language: deviceLanguages.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE,
};
