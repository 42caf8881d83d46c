// Each capability declares its functions and imports a handler only when it is first called.
export { getTile } from './tiles/index.js';
export { getClimate, getForecast } from './weather/index.js';
export { cleanUpDeletedTrip } from './trips/index.js';
export { findRoute } from './routing/index.js';
export { listTripCandidates, searchPlaces, searchTowns } from './search/index.js';
export { checkConnection, getAreaManifest, getOfflinePack } from './offline/index.js';
export { cleanUpDeletedPhoto, getPhoto, uploadPhoto } from './photos/index.js';
export { precheckSubmission, processSubmission } from './submissions/index.js';
export {
  processDangerConfirmation,
  processDangerReport,
  processReview,
  processVote,
  runCommunityJobs,
} from './community/index.js';
export { moderateContent, processContentReport, setModeratorRole } from './moderation/index.js';
export { cleanUpDeletedUser, deleteAccount } from './accounts/index.js';
