// The emulator runs any query, so only this test notices a list whose index is not deployed.
import { readFileSync } from 'node:fs';
import { LISTS } from './listQueries.js';

jest.mock('firebase/firestore', () => ({
  Timestamp: { fromMillis: (time) => time },
  where: (field, operator) => ({ equalField: operator === '==' ? field : undefined }),
  orderBy: (field, direction = 'asc') => ({ orderedField: `${field} ${direction}` }),
}));

const DIRECTIONS = { ASCENDING: 'asc', DESCENDING: 'desc' };
const { indexes } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
const DECLARED_INDEXES = indexes.map(({ collectionGroup, fields }) => [
  collectionGroup,
  ...fields.map(({ fieldPath, order }) => `${fieldPath} ${DIRECTIONS[order]}`),
]);

/** Single-field indexes serve a query that has only equality filters, or only one order. */
function listRequiredIndexes({ collectionName, listConstraints }, parameters) {
  const constraints = listConstraints(parameters);
  const equalFields = constraints.flatMap(({ equalField }) => equalField ?? []);
  const orderedFields = constraints.flatMap(({ orderedField }) => orderedField ?? []);
  const fields = [...equalFields.map((field) => `${field} asc`), ...orderedFields];
  return orderedFields.length > 0 && fields.length > 1 ? [[collectionName, ...fields]] : [];
}

test('every list that filters and sorts has its composite index', () => {
  const requiredIndexes = Object.values(LISTS).flatMap((list) =>
    [true, false].flatMap((isByVotes) => listRequiredIndexes(list, { isByVotes })),
  );

  expect(requiredIndexes).toContainEqual(['votes', 'userId asc', 'createdAt desc']);
  expect(DECLARED_INDEXES).toEqual(expect.arrayContaining(requiredIndexes));
});
