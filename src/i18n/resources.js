import aboutEn from './en/about.json';
import accountEn from './en/account.json';
import appEn from './en/app.json';
import categoriesEn from './en/categories.json';
import checklistsEn from './en/checklists.json';
import climateEn from './en/climate.json';
import commonEn from './en/common.json';
import directionsEn from './en/directions.json';
import exploreEn from './en/explore.json';
import mapEn from './en/map.json';
import offlineEn from './en/offline.json';
import placesEn from './en/places.json';
import remindersEn from './en/reminders.json';
import trailsEn from './en/trails.json';
import tripsEn from './en/trips.json';
import weatherEn from './en/weather.json';
import aboutFr from './fr/about.json';
import accountFr from './fr/account.json';
import appFr from './fr/app.json';
import categoriesFr from './fr/categories.json';
import checklistsFr from './fr/checklists.json';
import climateFr from './fr/climate.json';
import commonFr from './fr/common.json';
import directionsFr from './fr/directions.json';
import exploreFr from './fr/explore.json';
import mapFr from './fr/map.json';
import offlineFr from './fr/offline.json';
import placesFr from './fr/places.json';
import remindersFr from './fr/reminders.json';
import trailsFr from './fr/trails.json';
import tripsFr from './fr/trips.json';
import weatherFr from './fr/weather.json';

const FEATURES = {
  about: { en: aboutEn, fr: aboutFr },
  account: { en: accountEn, fr: accountFr },
  app: { en: appEn, fr: appFr },
  categories: { en: categoriesEn, fr: categoriesFr },
  checklists: { en: checklistsEn, fr: checklistsFr },
  climate: { en: climateEn, fr: climateFr },
  common: { en: commonEn, fr: commonFr },
  directions: { en: directionsEn, fr: directionsFr },
  explore: { en: exploreEn, fr: exploreFr },
  map: { en: mapEn, fr: mapFr },
  offline: { en: offlineEn, fr: offlineFr },
  places: { en: placesEn, fr: placesFr },
  reminders: { en: remindersEn, fr: remindersFr },
  trails: { en: trailsEn, fr: trailsFr },
  trips: { en: tripsEn, fr: tripsFr },
  weather: { en: weatherEn, fr: weatherFr },
};

function collectTranslations(language) {
  const entries = Object.entries(FEATURES).map(([feature, files]) => [feature, files[language]]);
  return { translation: Object.fromEntries(entries) };
}

export const resources = { en: collectTranslations('en'), fr: collectTranslations('fr') };
