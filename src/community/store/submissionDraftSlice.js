import { createSlice } from '@reduxjs/toolkit';

export const EMPTY_DRAFT = {
  placeId: null,
  name: '',
  category: '',
  lat: null,
  lon: null,
  description: '',
  photos: [],
  track: null,
  hasConsent: false,
};

/** The values of Submit Place. Each field is one record, so typing does not rewrite the track. */
export const submissionDraftSlice = createSlice({
  name: 'submissionDraft',
  initialState: EMPTY_DRAFT,
  reducers: {
    draftChanged: (_state, { payload: values }) => values,
    draftCleared: () => EMPTY_DRAFT,
  },
  selectors: { selectDraft: (state) => state },
});

export const { draftChanged, draftCleared } = submissionDraftSlice.actions;
export const { selectDraft } = submissionDraftSlice.selectors;

/** A position alone is no content, since the form fills it in. */
export function hasDraftContent({ name, category, description, photos }) {
  return Boolean(name || category || description || photos.length > 0);
}
