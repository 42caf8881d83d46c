import categoriesEn from './en/categories.json';
import commonEn from './en/common.json';
import categoriesFr from './fr/categories.json';
import commonFr from './fr/common.json';

const FEATURES = {
  categories: { en: categoriesEn, fr: categoriesFr },
  common: { en: commonEn, fr: commonFr },
};

function collectTranslations(language) {
  const entries = Object.entries(FEATURES).map(([feature, files]) => [feature, files[language]]);
  return { translation: Object.fromEntries(entries) };
}

export const resources = { en: collectTranslations('en'), fr: collectTranslations('fr') };
