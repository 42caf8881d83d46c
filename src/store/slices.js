import { checklistsSlice, guestChecklistsSlice } from '../checklists/store/checklistSlices.js';
import { contributorSlice } from '../community/store/contributorSlice.js';
import { refusedDraftsSlice } from '../community/store/refusedDraftsSlice.js';
import { submissionDraftSlice } from '../community/store/submissionDraftSlice.js';
import { guidanceSlice } from '../directions/guidanceSlice.js';
import { exploreSlice } from '../explore/exploreSlice.js';
import { mapSlice } from '../map/mapSlice.js';
import { areasSlice } from '../offline/store/areasSlice.js';
import { storageSlice } from '../offline/store/storageSlice.js';
import { remindersSlice } from '../reminders/remindersSlice.js';
import { declinedOffersSlice } from '../trips/store/declinedOffersSlice.js';
import { tripsSlice } from '../trips/store/tripsSlice.js';
import { connectivitySlice } from './connectivitySlice.js';
import { noticesSlice } from './noticesSlice.js';
import { sessionSlice } from './sessionSlice.js';
import { settingsSlice } from './settingsSlice.js';
import { writeQueueSlice } from './writeQueueSlice.js';

// The state of a persisted slice is an object, and each of its keys is stored as one record.

/** Persisted, and kept whoever is signed in. */
export const DEVICE_SLICES = [
  sessionSlice,
  settingsSlice,
  mapSlice,
  areasSlice,
  storageSlice,
  exploreSlice,
  guestChecklistsSlice,
  remindersSlice,
  guidanceSlice,
];

/** Persisted under the uid, and replaced when the account changes. */
export const ACCOUNT_SLICES = [
  writeQueueSlice,
  tripsSlice,
  declinedOffersSlice,
  checklistsSlice,
  contributorSlice,
  submissionDraftSlice,
  refusedDraftsSlice,
];

/** Not persisted. */
export const MEMORY_SLICES = [connectivitySlice, noticesSlice];
