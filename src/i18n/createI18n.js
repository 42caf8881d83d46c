// Hermes has no Intl.PluralRules, without which i18next applies English rules to French.
import 'intl-pluralrules';

import { DEFAULT_LANGUAGE, LANGUAGES } from '@embellie/domain/languages';
import { createInstance } from 'i18next';

import { resources } from './resources.js';

/** Returns an initialised i18next instance in `language`. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    supportedLngs: LANGUAGES,
    resources,
    initAsync: false,
    // React Native renders strings as text, so escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
