import { describeSuspectedDuplicates } from './describeSuspectedDuplicates.js';

const MUSEUM = { name: 'Musée de la Mer', category: 'museum', lat: 47.65, lon: -2.75 };

function describeRecords(...records) {
  const rows = records.map((record, index) => ({ rowNumber: index + 2, record }));
  return describeSuspectedDuplicates(rows);
}

test('names two rows that have one position and similar names', () => {
  expect(describeRecords(MUSEUM, { ...MUSEUM, name: 'Musée de la Mer de Vannes' })).toEqual([
    '  1 imported with the position of an earlier row and a similar name. Check the coordinates:',
    '    rows 2 ("Musée de la Mer") and 3 ("Musée de la Mer de Vannes")',
  ]);
});

test.each([
  ['another name', { name: 'Musée du Jouet' }],
  ['another position', { lat: 47.6501 }],
  ['another Wikidata id', { wikidataId: 'Q2' }],
])('does not report a row with %s', (_, fields) => {
  expect(describeRecords({ ...MUSEUM, wikidataId: 'Q1' }, { ...MUSEUM, ...fields })).toEqual([]);
});

test('lists at most ten pairs', () => {
  const lines = describeRecords(...Array(12).fill(MUSEUM));
  expect(lines.slice(10)).toEqual([
    '    rows 2 ("Musée de la Mer") and 12 ("Musée de la Mer")',
    '    ...',
  ]);
});
