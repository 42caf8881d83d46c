import {
  buildSubmission,
  buildSubmissionEdit,
  canAppeal,
  computeRetryDelayMs,
  decodeSubmissionTrack,
  getSubmissionState,
  MAX_TRACK_LENGTH,
  submissionSchema,
} from './submissions.js';

const VALUES = { name: 'Sentier des pins', category: 'trail', lat: 45, lon: 6, photos: ['a'] };
const SEGMENTS = [
  [
    { lat: 46, lon: 7, ele: 1000 },
    { lat: 46.01, lon: 7, ele: 1100 },
  ],
];
const CONTENT = { values: VALUES, photoIds: ['a'], language: 'fr' };

const buildData = (content) =>
  buildSubmission({ uid: 'u', placeId: 'p', createdAt: 0, ...CONTENT, ...content }).data;

test.each([
  [{ name: '  ab  ' }, 'nameTooShort'],
  [{ name: 'x'.repeat(81) }, 'nameTooLong'],
  [{ category: undefined }, 'categoryRequired'],
  [{ lat: null }, 'positionRequired'],
  [{ description: 'x'.repeat(1001) }, 'descriptionTooLong'],
  [{ photos: [] }, 'photoRequired'],
  [{ photos: Array(7).fill('a') }, 'tooManyPhotos'],
])('the form refuses case %# with its code', (changes, code) => {
  expect(() => submissionSchema.validateSync({ ...VALUES, ...changes })).toThrow(code);
});

test('a pasted name loses its stray spaces and combining accents', () => {
  const values = { ...VALUES, name: ' Cha\u0302teau\u00a0 du\nLac ' };
  expect(buildData({ values }).name).toBe('Château du Lac');
});

describe('a track', () => {
  test('moves the place to its start', () => {
    expect(buildData({ segments: SEGMENTS })).toMatchObject({ lat: 46, lon: 7 });
  });

  test('is dropped when the category is not a trail', () => {
    const values = { ...VALUES, category: 'lake' };
    expect(buildData({ values, segments: SEGMENTS }).track).toBeNull();
  });

  test('survives an edit that does not mention it', () => {
    const edit = buildSubmissionEdit(buildData({ segments: SEGMENTS }), CONTENT);
    expect(decodeSubmissionTrack(edit.data.track)).toEqual(SEGMENTS);
  });

  test('is removed by an edit with null segments', () => {
    const edit = buildSubmissionEdit(buildData({ segments: SEGMENTS }), {
      ...CONTENT,
      segments: null,
    });
    expect(edit.data.track).toBeNull();
  });

  test('of 100,000 points fits in the document', () => {
    const points = Array.from({ length: 100_000 }, (_, index) => ({
      lat: 44 + index / 50_000,
      lon: 5 + index / 50_000,
      ele: 2000.5 + (index % 900),
    }));
    expect(buildData({ segments: [points] }).track.length).toBeLessThan(MAX_TRACK_LENGTH);
  });
});

test.each([
  [{ status: 'pending' }, 'checking'],
  [{ status: 'pending', checkRevision: 2, moderationCause: 'unsure' }, 'inModeration'],
  [{ status: 'pending', checkRevision: 1, moderationCause: 'unsure' }, 'checking'],
  [{ status: 'rejected', appealedAt: 1 }, 'appealed'],
  [{ status: 'pending', checkRevision: 2, moderationCause: 'appeal' }, 'appealed'],
  [{ status: 'rejected', appealedAt: 1, isAppealProcessed: true }, 'rejected'],
])('revision 2 with %j is in the state %s', (fields, state) => {
  expect(getSubmissionState({ revision: 2, ...fields })).toBe(state);
});

test.each([
  [{}, true],
  [{ appealedAt: 1 }, false],
  [{ rejectionCause: 'duplicate' }, false],
  [{ checkedAt: Date.parse('2027-05-01') }, false],
])('an AI rejection with %j can be appealed: %s', (fields, isAllowed) => {
  const rejection = {
    status: 'rejected',
    rejectionCause: 'ai',
    checkedAt: Date.parse('2027-06-01'),
  };
  expect(canAppeal({ ...rejection, ...fields }, Date.parse('2027-06-02'))).toBe(isAllowed);
});

test('the retry delay doubles from 2 minutes up to 6 hours', () => {
  const delaysMin = [1, 2, 3, 20].map((attemptCount) => computeRetryDelayMs(attemptCount) / 60_000);
  expect(delaysMin).toEqual([2, 4, 8, 360]);
});
