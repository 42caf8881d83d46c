import { getRulesAcceptancePath, getTargetPath } from '@embellie/domain/community/moderation';
import { waitForPendingWrites } from 'firebase/firestore';
import { callFunction } from '../../services/callFunction.js';
import { commitWrites } from '../../services/commitWrites.js';
import { createRequestError } from '../../services/requestErrors.js';
import { api } from '../../store/api.js';
import { selectUid } from '../../store/sessionSlice.js';
import { selectUnsentWrites } from '../../store/writeQueueSlice.js';
import { refreshStaleToken } from './refreshStaleToken.js';

const UPLOAD_TIMEOUT_MS = 90_000;
const MODERATION_TIMEOUT_MS = 60_000;

/**
 * `write` bypasses the queue, which can still hold the acceptance of the community rules that the
 * server requires. That is sent first; the queue then repeats it harmlessly.
 */
async function commitWrite({ firebase }, { getState }, write) {
  const uid = selectUid(getState());
  const acceptancePath = getRulesAcceptancePath(uid);
  const acceptance = selectUnsentWrites(getState()).find(({ path }) => path === acceptancePath);
  if (acceptance) await commitWrites(firebase, uid, [acceptance]);
  await commitWrites(firebase, uid, [write]);
}

/** The SDK keeps sending a write that has timed out, and the response must include its effect. */
async function precheckSubmission(services, parameters) {
  await waitForPendingWrites(services.firebase.db);
  return callFunction(services, 'precheckSubmission', parameters);
}

async function uploadPhoto(services, { fileId, ...parameters }) {
  const imageBase64 = await services.picker.readPhotoBase64(fileId);
  if (!imageBase64) {
    const error = createRequestError('not-found', `No file for fileId ${fileId}`);
    throw Object.assign(error, { details: { reason: 'photoMissing' } });
  }
  return callFunction(services, 'uploadPhoto', { ...parameters, imageBase64 }, UPLOAD_TIMEOUT_MS);
}

const createCallRequest = (name, timeoutMs) => (parameters) => ({
  send: (services) => callFunction(services, name, parameters, timeoutMs),
  timeoutMs,
});

/** The requests that need a connection. A write has the format of the write queue. */
export const {
  useSendWriteMutation,
  useSendVoteMutation,
  useUploadPhotoMutation,
  usePrecheckSubmissionMutation,
  useModerateContentMutation,
  useSetModeratorRoleMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Document', 'Place'] }).injectEndpoints({
  endpoints: (build) => ({
    sendWrite: build.mutation({
      query: (write) => ({ send: (services, thunkApi) => commitWrite(services, thunkApi, write) }),
    }),
    sendVote: build.mutation({
      query: (write) => ({
        async send(services, thunkApi) {
          await refreshStaleToken(services.firebase.auth, 'email_verified', true);
          await commitWrite(services, thunkApi, write);
        },
      }),
    }),
    uploadPhoto: build.mutation({
      query: (parameters) => ({
        send: (services) => uploadPhoto(services, parameters),
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    }),
    precheckSubmission: build.mutation({
      query: (parameters) => ({ send: (services) => precheckSubmission(services, parameters) }),
    }),
    moderateContent: build.mutation({
      query: createCallRequest('moderateContent', MODERATION_TIMEOUT_MS),
      // After a refusal, the moderator must see the item's current revision.
      invalidatesTags: (_result, error, { targetType, targetId }) =>
        error ? [{ type: 'Document', id: getTargetPath(targetType, targetId) }] : ['Place'],
    }),
    setModeratorRole: build.mutation({ query: createCallRequest('setModeratorRole') }),
  }),
});
