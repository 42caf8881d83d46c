import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describeSkippedRows } from './describeSkippedRows.js';
import { parsePlaceCsv, readPlaceCsv } from './readPlaceCsv.js';

const HEADER = 'name,category,lat,lon';
const CASTLE = {
  sourceName: 'test',
  name: 'Château de Suscinio',
  category: 'castle',
  lat: 47.51,
  lon: -2.73,
};

const parseLines = (lines, options) =>
  parsePlaceCsv(lines.join('\n'), { sourceName: 'test', ...options });
const listRecords = (lines, options) => parseLines(lines, options).rows.map(({ record }) => record);

describe('reads the same place from', () => {
  test.each([
    ['the standard columns', [HEADER, 'Château de Suscinio,castle,47.51,-2.73']],
    [
      'semicolons and decimal commas',
      ['name;category;lat;lon', 'Château de Suscinio;castle;47,51;-2,73'],
    ],
    ['tabs', ['name\tcategory\tlat\tlon', 'Château de Suscinio\tcastle\t47.51\t-2.73']],
    [
      'French headers and labels',
      ['Nom,Catégorie,Latitude,Longitude', 'Château de Suscinio,Château,47.51,-2.73'],
    ],
    [
      'title and empty rows',
      ['sep=,', 'Castles; 2026', '', HEADER, ',,,', 'Château de Suscinio,castle,47.51,-2.73'],
    ],
    ['mixed line endings', [`${HEADER}\r`, '', 'Château de Suscinio,castle,47.51,-2.73\r']],
    ['padded cells', [HEADER, ' Château  de\u00a0Suscinio , castle , 47.51 , −2.73 ']],
    [
      'one coordinate column',
      ['name,category,coordonnees', 'Château de Suscinio,castle,"47.51,-2.73"'],
    ],
    [
      'a pair with decimal commas',
      ['name,category,coordinates', 'Château de Suscinio,castle,"47,51; -2,73"'],
    ],
    ['hemisphere letters', [HEADER, 'Château de Suscinio,castle,47.51° N,2.73° W']],
    [
      'missing-value markers',
      [`${HEADER},id,popularity`, 'Château de Suscinio,castle,47.51,-2.73,NULL,N/A'],
    ],
    [
      'a name column headed by its category',
      ['château,lat,lon', 'Château de Suscinio,47.51,-2.73'],
    ],
  ])('%s', (description, lines) => {
    expect(listRecords(lines)).toEqual([CASTLE]);
  });

  test('mapped headers and a default category', () => {
    const options = { category: 'castle', headersByField: { name: 'Libellé', lat: 'Y', lon: 'X' } };
    expect(listRecords(['libelle,x,y', 'Château de Suscinio,-2.73,47.51'], options)).toEqual([
      CASTLE,
    ]);
  });
});

describe('optional columns', () => {
  const readRecord = (headers, cells) =>
    listRecords([`${HEADER},${headers}`, `Suscinio,castle,47.51,-2.73,${cells}`])[0];

  test('translations', () => {
    expect(readRecord('name_en,description_fr', 'Suscinio Castle,Un château')).toMatchObject({
      names: { en: 'Suscinio Castle' },
      description: 'Un château',
      descriptions: { fr: 'Un château' },
    });
  });

  test('an id of the form Q123 is a Wikidata id', () => {
    expect(readRecord('id', 'Q123').wikidataId).toBe('Q123');
  });

  test.each([
    ['fr', 'FR'],
    ['Espana', 'ES'],
    ['Belgique', 'BE'],
    ['UK', 'GB'],
    ['Italy', 'IT'],
  ])('the country "%s" is %s', (text, expected) => {
    expect(readRecord('country', text).country).toBe(expected);
  });
});

describe('skips a row', () => {
  test.each([
    ['Suscinio,castle,,', 'coordinates are missing'],
    ['Suscinio,castle,0,0', 'coordinates are 0, 0'],
    ['Suscinio,castle,-2.73,47.61', 'lat and lon are swapped'],
    ['Suscinio,castle,475100,-2.73', 'lat is outside -90 to 90'],
    ['Suscinio,castle,47°30′,-2.73', 'lat is not in decimal degrees'],
    ['Suscinio,castle,47,51,-2,73', 'the row has more cells than the header'],
    [',castle,47.51,-2.73', 'name is empty'],
    ['Suscinio,fort,47.51,-2.73', 'category is not one of beach, waterfall'],
    ['Suscinio,castle,47.51,-2.73,250', 'popularity is not an integer from 0 to 100'],
  ])('"%s" because %s', (line, reason) => {
    const { rows, skippedRows } = parseLines([`${HEADER},popularity`, line, 'Other,lake,46,6']);
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3]);
    expect(skippedRows).toMatchObject([{ rowNumber: 2, reason: expect.stringContaining(reason) }]);
  });

  test('that repeats an id', () => {
    const { skippedRows } = parseLines([`id,${HEADER}`, '7,A,lake,46,6', '7,B,lake,45,5']);
    expect(skippedRows).toEqual([
      { rowNumber: 3, reason: 'an earlier row has the same id', value: '7' },
    ]);
  });

  test('and the summary groups the rows by reason', () => {
    const { skippedRows } = parseLines([HEADER, 'A,lake,,', 'B,lake,north,6', 'C,lake,,']);
    expect(describeSkippedRows(skippedRows)).toEqual([
      '  2 skipped because coordinates are missing: rows 2, 4',
      '  1 skipped because lat is not in decimal degrees: row 3 ("north")',
    ]);
  });
});

describe('refuses a file', () => {
  test.each([
    ['that is empty', [''], 'the file is empty'],
    ['without a name column', ['titre,lat,lon', 'A,46,6'], '--column name=HEADER'],
    ['without a category', ['name,lat,lon', 'A,46,6'], '--category CATEGORY'],
    ['with two name columns', ['name,Name,lat,lon', 'A,B,46,6'], '"name" and "Name" both hold'],
    ['with an unclosed quote', [HEADER, '"A,lake,46,6', 'B,lake,46,6'], 'row 2 has an unbalanced'],
  ])('%s', (description, lines, message) => {
    expect(() => parseLines(lines)).toThrow(message);
  });
});

test('infers the category that most names of a long list state', () => {
  const lines = Array.from({ length: 20 }, (_, index) => `Musée ${index},46,6`);
  expect(parseLines(['name,lat,lon', 'Maison Tavel,46,6', ...lines]).inferredCategory).toBe(
    'museum',
  );
});

describe('a Windows-1252 file', () => {
  let directory;
  let path;

  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'embellie-csv-'));
    path = join(directory, 'test.csv');
    await writeFile(path, `${HEADER}\nChâteau de Suscinio,castle,47.51,-2.73`, 'latin1');
  });
  afterAll(() => rm(directory, { recursive: true }));

  test('is refused with the option that reads it', async () => {
    await expect(readPlaceCsv(path)).rejects.toThrow('--encoding windows-1252');
  });

  test('is read with that option', async () => {
    const { rows } = await readPlaceCsv(path, { encoding: 'windows-1252' });
    expect(rows[0].record).toEqual(CASTLE);
  });
});
