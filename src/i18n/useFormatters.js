import { useTranslation } from 'react-i18next';

import { createFormatters } from './createFormatters.js';

const formattersByLanguage = new Map();

/** Returns the formatters of the current language, shared by every component. */
export function useFormatters() {
  const { i18n } = useTranslation();
  const language = i18n.resolvedLanguage;

  if (!formattersByLanguage.has(language)) {
    formattersByLanguage.set(language, createFormatters(language, i18n.getFixedT(language)));
  }
  return formattersByLanguage.get(language);
}
