import {
  buildSubmission,
  buildSubmissionEdit,
  decodeSubmissionTrack,
} from '@embellie/domain/community/submissions';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { QUEUED_SERVER_TIMESTAMP } from '../../store/writeQueueSlice.js';
import {
  usePrecheckSubmissionMutation,
  useSendWriteMutation,
} from '../services/contributionsApi.js';
import { draftCleared } from '../store/submissionDraftSlice.js';
import { usePhotoUpload } from './usePhotoUpload.js';

// A write can arrive after its timeout. A draft that has changed since must not count as sent.
const IDENTITY_FIELDS = ['name', 'category', 'lat', 'lon', 'description', 'photoIds', 'track'];

/**
 * Sends the values of Submit Place, as a new submission or as an edit of `submission`: the
 * duplicate check, then the photos, then the document. `sendSubmission` resolves to its success.
 */
export function useSendSubmission(uid, submission) {
  const { language } = useTranslation().i18n;
  const dispatch = useDispatch();
  const upload = usePhotoUpload();
  const [precheckSubmission, precheck] = usePrecheckSubmissionMutation();
  const [sendWrite, write] = useSendWriteMutation();

  function buildWrite({ placeId, photos, track, ...values }) {
    const segments = track && decodeSubmissionTrack(track);
    const content = { values, photoIds: photos.map(({ id }) => id), segments, language };
    if (submission) return { type: 'update', ...buildSubmissionEdit(submission, content) };
    const createdAt = QUEUED_SERVER_TIMESTAMP;
    const creation = buildSubmission({ uid, placeId, createdAt, ...content });
    return { type: 'create', ...creation, identityFields: IDENTITY_FIELDS };
  }

  async function sendSubmission(values) {
    upload.clearError();
    write.reset();
    const submissionWrite = buildWrite(values);
    const { name, category, lat, lon } = submissionWrite.data;
    const { data, error } = await precheckSubmission({ name, category, lat, lon });
    if (error || data.duplicate) return false;
    if (!(await upload.uploadPhotos(values.photos, { placeId: values.placeId }))) return false;
    if ((await sendWrite(submissionWrite)).error) return false;
    if (!submission) dispatch(draftCleared());
    return true;
  }

  return {
    sendSubmission,
    upload,
    error: precheck.error ?? upload.error ?? write.error,
    duplicate: precheck.data?.duplicate,
    dismissDuplicate: precheck.reset,
  };
}
