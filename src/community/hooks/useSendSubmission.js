import { buildSubmission, buildSubmissionEdit } from '@embellie/domain/community/submissions';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { hasFieldValues } from '../../services/commitWrites.js';
import { useServices } from '../../services/ServicesContext.js';
import { QUEUED_SERVER_TIMESTAMP } from '../../store/writeQueueSlice.js';
import {
  usePrecheckSubmissionMutation,
  useReadSubmissionMutation,
  useSendWriteMutation,
} from '../services/contributionsApi.js';
import { draftCleared } from '../store/submissionDraftSlice.js';
import { listNewPhotos, reassignPhotos, toSubmissionContent } from '../submissionValues.js';
import { usePhotoUpload } from './usePhotoUpload.js';
import { usePrompt } from './usePrompt.js';

// A submission counts as sent only if the server has the form's current values of these fields.
const IDENTITY_FIELDS = ['name', 'category', 'lat', 'lon', 'description', 'photoIds', 'track'];

/**
 * Sends the values of Submit Place, as a new submission or as an edit of `editedSubmission`.
 * `sendSubmission` is Formik's `onSubmit`, and resolves to its success. An earlier attempt can
 * have arrived after its timeout, so it starts from the submission that the server holds.
 */
export function useSendSubmission(uid, editedSubmission) {
  const { language } = useTranslation().i18n;
  const { ids } = useServices();
  const dispatch = useDispatch();
  const upload = usePhotoUpload();
  const publishedPrompt = usePrompt();
  const [readSubmission, read] = useReadSubmissionMutation();
  const [precheckSubmission, precheck] = usePrecheckSubmissionMutation();
  const [sendWrite, write] = useSendWriteMutation();

  function buildWrite(values, submission) {
    const content = toSubmissionContent(values, language);
    if (submission) return { type: 'update', ...buildSubmissionEdit(submission, content) };
    const createdAt = QUEUED_SERVER_TIMESTAMP;
    const creation = buildSubmission({ uid, placeId: values.placeId, createdAt, ...content });
    return { type: 'create', ...creation, identityFields: IDENTITY_FIELDS };
  }

  /** Runs the duplicate check, uploads the photos, then edits `submission` or creates one. */
  async function sendValues(values, submission) {
    const submissionWrite = buildWrite(values, submission);
    const { name, category, lat, lon } = submissionWrite.data;
    const { data, error } = await precheckSubmission({ name, category, lat, lon });
    if (error || data.duplicate) return false;
    if (!(await upload.uploadPhotos(values.photos, { placeId: values.placeId }))) return false;
    return !(await sendWrite(submissionWrite)).error;
  }

  function sendUnderNewId(values, form) {
    const newValues = reassignPhotos(values, values.photos, ids.createUuid());
    form.setValues(newValues);
    return sendValues(newValues);
  }

  /** A published submission cannot be edited, so the user decides what becomes of the changes. */
  async function sendAfterPublication(values, submission, form) {
    const { placeId } = submission;
    const newPhotos = listNewPhotos(values.photos, submission);
    const choice = await publishedPrompt.askUser({ submission, newPhotoCount: newPhotos.length });
    if (choice === 'submitAnother') return sendUnderNewId(values, form);
    if (choice !== 'keepPublished') return false;

    const newValues = reassignPhotos(values, newPhotos, placeId);
    form.setValues(newValues);
    return upload.uploadPhotos(listNewPhotos(newValues.photos, submission), { placeId });
  }

  function sendChanges(values, stored, form) {
    if (stored && hasFieldValues(stored, buildWrite(values).data, IDENTITY_FIELDS)) return true;
    if (editedSubmission) return sendValues(values, stored ?? editedSubmission);
    if (stored?.status === 'rejected') return sendUnderNewId(values, form);
    if (stored?.status === 'published') return sendAfterPublication(values, stored, form);
    return sendValues(values, stored);
  }

  async function sendSubmission(values, form) {
    precheck.reset();
    upload.clearError();
    write.reset();
    const { data: stored, error } = await readSubmission(values.placeId);
    if (error || !(await sendChanges(values, stored, form))) return false;
    if (!editedSubmission) dispatch(draftCleared());
    return true;
  }

  return {
    sendSubmission,
    upload,
    publishedPrompt,
    error: read.error ?? precheck.error ?? upload.error ?? write.error,
    duplicate: precheck.data?.duplicate,
    dismissDuplicate: precheck.reset,
  };
}
