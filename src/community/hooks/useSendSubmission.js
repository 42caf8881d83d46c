import {
  buildSubmission,
  buildSubmissionEdit,
  SUBMISSION_CONTENT_FIELDS,
} from '@embellie/domain/community/submissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { hasFieldValues } from '../../services/commitWrites.js';
import { useServices } from '../../services/ServicesContext.js';
import { QUEUED_SERVER_TIMESTAMP } from '../../store/writeQueueSlice.js';
import {
  usePrecheckSubmissionMutation,
  useSendWriteMutation,
} from '../services/contributionsApi.js';
import { draftCleared } from '../store/submissionDraftSlice.js';
import { listNewPhotos, reassignPhotos, toSubmissionContent } from '../submissionValues.js';
import { usePhotoUpload } from './usePhotoUpload.js';
import { usePrompt } from './usePrompt.js';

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
  const [shownDuplicate, setShownDuplicate] = useState(null);
  const [precheckSubmission, precheck] = usePrecheckSubmissionMutation();
  const [sendWrite, write] = useSendWriteMutation();

  function buildWrite(values, submission) {
    const content = toSubmissionContent(values, language);
    if (submission) return { type: 'update', ...buildSubmissionEdit(submission, content) };
    const createdAt = QUEUED_SERVER_TIMESTAMP;
    const creation = buildSubmission({ uid, placeId: values.placeId, createdAt, ...content });
    return { type: 'create', ...creation, identityFields: SUBMISSION_CONTENT_FIELDS };
  }

  /** Unless there is a `duplicate`, uploads the photos, then edits `submission` or creates one. */
  async function sendValues(values, { submission, duplicate }) {
    if (duplicate) {
      setShownDuplicate(duplicate);
      return false;
    }
    if (!(await upload.uploadPhotos(values.photos, { placeId: values.placeId }))) return false;
    return !(await sendWrite(buildWrite(values, submission))).error;
  }

  function sendUnderNewId(values, { duplicate }, form) {
    if (duplicate) return sendValues(values, { duplicate });
    const newValues = reassignPhotos(values, values.photos, ids.createUuid());
    form.setValues(newValues);
    return sendValues(newValues, {});
  }

  /** A published submission cannot be edited, so the user decides what becomes of the changes. */
  async function sendAfterPublication(values, check, form) {
    const { submission } = check;
    const { placeId } = submission;
    const newPhotos = listNewPhotos(values.photos, submission);
    const choice = await publishedPrompt.askUser({ submission, newPhotoCount: newPhotos.length });
    if (choice === 'submitAnother') return sendUnderNewId(values, check, form);
    if (choice !== 'keepPublished') return false;
    if (newPhotos.length === 0) return true;

    const newValues = reassignPhotos(values, newPhotos, placeId);
    form.setValues(newValues);
    return upload.uploadPhotos(listNewPhotos(newValues.photos, submission), { placeId });
  }

  /** `check` is the response of `precheckSubmission`. */
  function sendChanges(values, check, form) {
    const { submission } = check;
    if (!submission) return sendValues(values, { ...check, submission: editedSubmission });
    if (hasFieldValues(submission, buildWrite(values).data, SUBMISSION_CONTENT_FIELDS)) return true;
    if (editedSubmission || submission.status === 'pending') return sendValues(values, check);
    if (submission.status === 'rejected') return sendUnderNewId(values, check, form);
    return sendAfterPublication(values, check, form);
  }

  async function sendSubmission(values, form) {
    upload.clearError();
    write.reset();
    const { placeId, name, category, lat, lon } = buildWrite(values).data;
    const { data: check, error } = await precheckSubmission({ placeId, name, category, lat, lon });
    if (error || !(await sendChanges(values, check, form))) return false;
    if (!editedSubmission) dispatch(draftCleared());
    return true;
  }

  return {
    sendSubmission,
    upload,
    publishedPrompt,
    error: precheck.error ?? upload.error ?? write.error,
    duplicate: shownDuplicate,
    dismissDuplicate: () => setShownDuplicate(null),
  };
}
