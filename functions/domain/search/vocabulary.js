// Every word in this file is in the form that `normalizeText` returns.

/** Articles and the prepositions that link the words of a name. */
const STOP_WORDS = new Set(
  [
    'l le la les d de du des a au aux en et sur sous',
    'the of on in at and upon s',
    'der die das am an im bei von und',
    'el los las del y het van',
  ].flatMap((words) => words.split(' ')),
);

/** The words that name a category, in the languages of the covered countries. */
const CATEGORY_WORDS = {
  beach: 'beach beaches plage plages strand playa platja',
  waterfall: 'waterfall waterfalls falls cascade cascades wasserfall waterval cascada',
  castle: 'castle castles chateau chateaux schloss burg kasteel castillo castell',
  museum: 'museum museums musee musees museo museu',
  trail: 'trail trails hike sentier sentiers randonnee randonnees wanderweg sendero',
  village: 'village villages dorf pueblo',
  cave: 'cave caves grotte grottes hohle grot cueva cova',
  lake: 'lake lakes loch lac lacs see lago',
  viewpoint: 'viewpoint viewpoints belvedere belvederes aussichtspunkt mirador',
  market: 'market markets marche marches markt mercado mercat',
  monument: 'monument monuments denkmal monumento',
};

/** Translations of other generic words, so that "tour eiffel" finds "Eiffel Tower". */
const SYNONYM_GROUPS = [
  'tower tour turm torre',
  'bridge pont brucke puente',
  'church eglise kirche kerk iglesia',
  'chapel chapelle kapelle capilla',
  'cathedral cathedrale dom catedral',
  'basilica basilique basilika',
  'abbey abbaye abtei abadia',
  'monastery monastere kloster monasterio',
  'palace palais palast palacio',
  'park parc parque',
  'garden gardens jardin jardins garten',
  'island isle ile insel isla',
  'mount mont monte',
  'lighthouse phare leuchtturm faro',
  'forest foret wald bosque',
  'gate porte tor puerta',
].map((words) => words.split(' '));

const CATEGORY_BY_WORD = new Map(
  Object.entries(CATEGORY_WORDS).flatMap(([category, words]) =>
    words.split(' ').map((word) => [word, category]),
  ),
);

const SYNONYMS_BY_WORD = new Map(
  [...SYNONYM_GROUPS, ...Object.values(CATEGORY_WORDS).map((words) => words.split(' '))].flatMap(
    (group) => group.map((word) => [word, group.filter((synonym) => synonym !== word)]),
  ),
);

export function isStopWord(word) {
  return STOP_WORDS.has(word);
}

/** Returns the category that `word` names, or undefined. */
export function getWordCategory(word) {
  return CATEGORY_BY_WORD.get(word);
}

export function listSynonyms(word) {
  return SYNONYMS_BY_WORD.get(word) ?? [];
}

/** Tells whether `word` identifies a place, as "chambord" does and "de" or "chateau" do not. */
export function isDistinctiveWord(word) {
  return !STOP_WORDS.has(word) && !SYNONYMS_BY_WORD.has(word) && word !== 'saint';
}
