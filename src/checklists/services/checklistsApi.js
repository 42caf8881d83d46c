import { where } from 'firebase/firestore';
import { readOwnDocuments } from '../../services/readOwnDocuments.js';
import { api } from '../../store/api.js';
import { pullChecklist } from '../store/checklistActions.js';

const createItemReader = (firebase) => (uid, checklistId) =>
  readOwnDocuments(firebase, 'checklistItems', uid, where('checklistId', '==', checklistId));

export const { usePullChecklistQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Its argument is `{ uid, checklistId }`. The items go to the `checklists` slice. */
    pullChecklist: build.query({
      query: ({ checklistId }) => ({
        send: ({ firebase }, { dispatch }) =>
          dispatch(pullChecklist(checklistId, createItemReader(firebase))),
      }),
    }),
  }),
});
