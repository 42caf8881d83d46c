import { selectNames } from './selectNames.js';

function selectName(placeNames, country) {
  const sources = placeNames.map((placeName) => ({ placeName }));
  return selectNames(sources, country).name;
}

test.each([
  ['FR', 'Vannes Cathedral', 'Cathédrale Saint-Pierre'],
  ['FR', 'Gadagne (museums)', 'Musées Gadagne'],
  ['FR', 'Choranche cave', 'Grotte de Choranche'],
  ['DE', 'Church of Our Lady', 'Frauenkirche'],
  ['CH', 'Chillon Castle', 'Château de Chillon'],
  ['ES', 'Montjuïc Castle', 'Castell de Montjuïc'],
  ['LI', 'Vaduz Castle', 'Schloss Vaduz'],
])('in %s, replaces "%s" with its local form "%s"', (country, name, laterName) => {
  expect(selectName([name, laterName], country)).toBe(laterName);
});

test.each([
  ['DE', 'Deutsches Museum', 'Musée allemand'],
  ['DE', 'Europa-Park', 'Freizeitpark Rust'],
  ['BE', 'Museum Plantin-Moretus', 'Musée Plantin-Moretus'],
])('in %s, keeps "%s", whose English word is also a local one', (country, name, laterName) => {
  expect(selectName([name, laterName], country)).toBe(name);
});

test('keeps an English name when the later one does not translate it', () => {
  expect(selectName(['Main Tower', 'Aussichtsplattform Helaba'], 'DE')).toBe('Main Tower');
});

test('keeps an English name when the later one is in the language of another country', () => {
  expect(selectName(['Heidelberg Castle', 'Castillo de Heidelberg'], 'DE')).toBe(
    'Heidelberg Castle',
  );
});

test.each([
  ['Montsoreau Museum', 'Château-Musée'],
  ['Salses Fortress', 'Forteresse'],
  ['Padirac Cave', 'Le Gouffre'],
])('keeps "%s" when the later name "%s" has only generic words', (name, laterName) => {
  expect(selectName([name, laterName], 'FR')).toBe(name);
});

test('keeps the first name of a place that has no country', () => {
  expect(selectName(['Cordouan Lighthouse', 'Phare de Cordouan'])).toBe('Cordouan Lighthouse');
});

test('takes the local form from a third source', () => {
  expect(selectName(['Goya Museum', 'GOYA (Castres)', 'Musée Goya'], 'FR')).toBe('Musée Goya');
});
