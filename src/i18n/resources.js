import aboutEn from './en/about.json';
import accountEn from './en/account.json';
import appEn from './en/app.json';
import categoriesEn from './en/categories.json';
import challengesEn from './en/challenges.json';
import checklistsEn from './en/checklists.json';
import climateEn from './en/climate.json';
import commonEn from './en/common.json';
import communityEn from './en/community.json';
import contributionsEn from './en/contributions.json';
import dangersEn from './en/dangers.json';
import deletionEn from './en/deletion.json';
import directionsEn from './en/directions.json';
import exploreEn from './en/explore.json';
import mapEn from './en/map.json';
import moderationEn from './en/moderation.json';
import offlineEn from './en/offline.json';
import photosEn from './en/photos.json';
import placesEn from './en/places.json';
import remindersEn from './en/reminders.json';
import reviewsEn from './en/reviews.json';
import submissionsEn from './en/submissions.json';
import trailsEn from './en/trails.json';
import tripsEn from './en/trips.json';
import verificationEn from './en/verification.json';
import votesEn from './en/votes.json';
import weatherEn from './en/weather.json';
import aboutFr from './fr/about.json';
import accountFr from './fr/account.json';
import appFr from './fr/app.json';
import categoriesFr from './fr/categories.json';
import challengesFr from './fr/challenges.json';
import checklistsFr from './fr/checklists.json';
import climateFr from './fr/climate.json';
import commonFr from './fr/common.json';
import communityFr from './fr/community.json';
import contributionsFr from './fr/contributions.json';
import dangersFr from './fr/dangers.json';
import deletionFr from './fr/deletion.json';
import directionsFr from './fr/directions.json';
import exploreFr from './fr/explore.json';
import mapFr from './fr/map.json';
import moderationFr from './fr/moderation.json';
import offlineFr from './fr/offline.json';
import photosFr from './fr/photos.json';
import placesFr from './fr/places.json';
import remindersFr from './fr/reminders.json';
import reviewsFr from './fr/reviews.json';
import submissionsFr from './fr/submissions.json';
import trailsFr from './fr/trails.json';
import tripsFr from './fr/trips.json';
import verificationFr from './fr/verification.json';
import votesFr from './fr/votes.json';
import weatherFr from './fr/weather.json';

const FEATURES = {
  about: { en: aboutEn, fr: aboutFr },
  account: { en: accountEn, fr: accountFr },
  app: { en: appEn, fr: appFr },
  categories: { en: categoriesEn, fr: categoriesFr },
  challenges: { en: challengesEn, fr: challengesFr },
  checklists: { en: checklistsEn, fr: checklistsFr },
  climate: { en: climateEn, fr: climateFr },
  common: { en: commonEn, fr: commonFr },
  community: { en: communityEn, fr: communityFr },
  contributions: { en: contributionsEn, fr: contributionsFr },
  dangers: { en: dangersEn, fr: dangersFr },
  deletion: { en: deletionEn, fr: deletionFr },
  directions: { en: directionsEn, fr: directionsFr },
  explore: { en: exploreEn, fr: exploreFr },
  map: { en: mapEn, fr: mapFr },
  moderation: { en: moderationEn, fr: moderationFr },
  offline: { en: offlineEn, fr: offlineFr },
  photos: { en: photosEn, fr: photosFr },
  places: { en: placesEn, fr: placesFr },
  reminders: { en: remindersEn, fr: remindersFr },
  reviews: { en: reviewsEn, fr: reviewsFr },
  submissions: { en: submissionsEn, fr: submissionsFr },
  trails: { en: trailsEn, fr: trailsFr },
  trips: { en: tripsEn, fr: tripsFr },
  verification: { en: verificationEn, fr: verificationFr },
  votes: { en: votesEn, fr: votesFr },
  weather: { en: weatherEn, fr: weatherFr },
};

function collectTranslations(language) {
  const entries = Object.entries(FEATURES).map(([feature, files]) => [feature, files[language]]);
  return { translation: Object.fromEntries(entries) };
}

export const resources = { en: collectTranslations('en'), fr: collectTranslations('fr') };
