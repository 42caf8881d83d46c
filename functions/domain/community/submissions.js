import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { array, object, string } from 'yup';
import { CATEGORIES } from '../categories.js';
import { latitudeSchema, longitudeSchema } from '../schemas.js';
import { decodeTrack, encodeTrack, thinPoints } from '../track.js';

export const MIN_PLACE_NAME_LENGTH = 3;
export const MAX_PLACE_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_SUBMISSION_PHOTOS = 6;
export const MAX_APPEAL_LENGTH = 500;
export const APPEAL_PERIOD_MS = 30 * millisecondsInDay;
/** A trigger event carries the document twice and is limited to 512 KB. */
export const MAX_TRACK_LENGTH = 200_000;
/** After this many checks without a verdict, a moderator sees the submission. */
export const STALLED_ATTEMPT_COUNT = 5;

/** The fields that tell whether two versions of a submission describe the place alike. */
export const SUBMISSION_CONTENT_FIELDS = [
  'name',
  'category',
  'lat',
  'lon',
  'description',
  'photoIds',
  'track',
];

const MAX_TRACK_POINT_COUNT = 10_000;
const FIRST_RETRY_DELAY_MS = 2 * millisecondsInMinute;
const MAX_RETRY_DELAY_MS = 6 * millisecondsInHour;

const placeFieldsSchema = object({
  name: string()
    .transform((name) => name.normalize('NFC').replace(/\s+/g, ' ').trim())
    .required('nameTooShort')
    .min(MIN_PLACE_NAME_LENGTH, 'nameTooShort')
    .max(MAX_PLACE_NAME_LENGTH, 'nameTooLong'),
  category: string().required('categoryRequired').oneOf(CATEGORIES, 'categoryRequired'),
  lat: latitudeSchema.required('positionRequired'),
  lon: longitudeSchema.required('positionRequired'),
  description: string().trim().max(MAX_DESCRIPTION_LENGTH, 'descriptionTooLong').default(''),
});

/** Validates the form. Each message is a code that the app translates. */
export const submissionSchema = placeFieldsSchema.shape({
  photos: array()
    .required('photoRequired')
    .min(1, 'photoRequired')
    .max(MAX_SUBMISSION_PHOTOS, 'tooManyPhotos'),
});

export function encodeSubmissionTrack(segments) {
  const pointCount = segments.reduce((count, points) => count + points.length, 0);
  const stride = Math.ceil(pointCount / MAX_TRACK_POINT_COUNT);
  return JSON.stringify(encodeTrack(segments.map((points) => thinPoints(points, stride))));
}

/** Returns the segments of a submission's `track`. */
export function decodeSubmissionTrack(track) {
  return decodeTrack(JSON.parse(track));
}

function buildEditableFields({ values, photoIds, segments, language }) {
  const fields = placeFieldsSchema.validateSync(values, { stripUnknown: true });
  if (fields.category !== 'trail' || !segments) {
    return { ...fields, photoIds, language, track: null };
  }
  const { lat, lon } = segments[0][0];
  return { ...fields, lat, lon, photoIds, language, track: encodeSubmissionTrack(segments) };
}

/** A trail with `segments` stands at the start of its track. */
export function buildSubmission({ uid, placeId, createdAt, ...content }) {
  return {
    path: `submissions/${placeId}`,
    data: {
      placeId,
      userId: uid,
      ...buildEditableFields(content),
      status: 'pending',
      revision: 1,
      createdAt,
    },
  };
}

/** Undefined `segments` keep the submission's track, and null removes it. */
export function buildSubmissionEdit(submission, content) {
  const { segments = submission.track && decodeSubmissionTrack(submission.track) } = content;
  return {
    path: `submissions/${submission.placeId}`,
    data: { ...buildEditableFields({ ...content, segments }), revision: submission.revision + 1 },
  };
}

/** Returns 'checking', 'inModeration', 'appealed', 'published' or 'rejected'. */
export function getSubmissionState(submission) {
  const { status, revision, checkRevision, moderationCause } = submission;
  if (isAppealUnprocessed(submission)) return 'appealed';
  if (status !== 'pending') return status;
  if (checkRevision !== revision || !moderationCause) return 'checking';
  return moderationCause === 'appeal' ? 'appealed' : 'inModeration';
}

/** Whether the author has appealed and the server has not yet reopened the submission. */
export function isAppealUnprocessed({ status, appealedAt, isAppealProcessed }) {
  return status === 'rejected' && Boolean(appealedAt) && !isAppealProcessed;
}

/** `checkedAt` and `now` are in epoch milliseconds. */
export function canAppeal({ status, rejectionCause, appealedAt, checkedAt }, now) {
  return (
    status === 'rejected' &&
    rejectionCause === 'ai' &&
    !appealedAt &&
    now < checkedAt + APPEAL_PERIOD_MS
  );
}

/** Returns the delay between attempt number `attemptCount` of the AI check and the next. */
export function computeRetryDelayMs(attemptCount) {
  return Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1));
}
