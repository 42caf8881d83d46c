const COLUMN_LANGUAGES = ['fr', 'de', 'es', 'ca', 'nl', 'it'];

/**
 * By English word, its translations in `COLUMN_LANGUAGES`, as `normalizeText` returns them. The
 * search vocabulary cannot serve here, because it does not record the language of a word.
 */
const TRANSLATIONS = {
  abbey: ['abbaye', 'abtei kloster', 'abadia', 'abadia', 'abdij', 'abbazia'],
  basilica: ['basilique', 'basilika', 'basilica', 'basilica', 'basiliek', 'basilica'],
  bay: ['baie', 'bucht', 'bahia', 'badia', 'baai', 'baia'],
  beach: ['plage', 'strand', 'playa', 'platja', 'strand', 'spiaggia'],
  bridge: ['pont', 'brucke', 'puente', 'pont', 'brug', 'ponte'],
  castle: ['chateau', 'schloss burg', 'castillo', 'castell', 'kasteel', 'castello'],
  cathedral: ['cathedrale', 'dom munster', 'catedral', 'catedral', 'kathedraal', 'cattedrale'],
  cave: ['grotte gouffre', 'hohle', 'cueva', 'cova', 'grot', 'grotta'],
  chapel: ['chapelle', 'kapelle', 'capilla', 'capella', 'kapel', 'cappella'],
  church: ['eglise', 'kirche', 'iglesia', 'esglesia', 'kerk', 'chiesa'],
  falls: ['cascade chute chutes', 'fall falle', 'cascada', 'cascada', 'waterval', 'cascata'],
  forest: ['foret', 'wald', 'bosque', 'bosc', 'woud bos', 'foresta'],
  fortress: ['forteresse', 'festung', 'fortaleza', 'fortalesa', 'vesting', 'fortezza'],
  gallery: ['galerie', 'galerie', 'galeria', 'galeria', 'galerij', 'galleria'],
  garden: ['jardin', 'garten', 'jardin', 'jardi', 'tuin', 'giardino'],
  gate: ['porte', 'tor', 'puerta', 'porta', 'poort', 'porta'],
  house: ['maison', 'haus', 'casa', 'casa', 'huis', 'casa'],
  island: ['ile', 'insel', 'isla', 'illa', 'eiland', 'isola'],
  lake: ['lac', 'see', 'lago', 'llac estany', 'meer', 'lago'],
  lighthouse: ['phare', 'leuchtturm', 'faro', 'far', 'vuurtoren', 'faro'],
  market: ['marche', 'markt', 'mercado', 'mercat', 'markt', 'mercato'],
  monastery: ['monastere couvent', 'kloster', 'monasterio', 'monestir', 'klooster', 'monastero'],
  mount: ['mont', 'berg', 'monte', 'mont', 'berg', 'monte'],
  museum: ['musee', 'museum', 'museo', 'museu', 'museum', 'museo'],
  palace: ['palais chateau', 'palast schloss', 'palacio', 'palau', 'paleis', 'palazzo'],
  park: ['parc', 'park', 'parque', 'parc', 'park', 'parco'],
  tower: ['tour', 'turm', 'torre', 'torre', 'toren', 'torre'],
  valley: ['vallee', 'tal', 'valle', 'vall', 'vallei', 'valle'],
  waterfall: ['cascade', 'fall', 'cascada', 'cascada', 'waterval', 'cascata'],
};

const GENERIC_WORDS = new Set(
  Object.values(TRANSLATIONS)
    .flat()
    .flatMap((words) => words.split(' ')),
);

/** The languages of a country besides the main one, which `Intl` knows. */
const REGIONAL_LANGUAGES = { BE: ['fr', 'de'], CH: ['fr', 'it'], ES: ['ca'] };

export function isGenericWord(word) {
  return GENERIC_WORDS.has(word);
}

export function getMainLanguage(country) {
  return new Intl.Locale('und', { region: country }).maximize().language;
}

/** Lists the translations of `englishWord`, singular or plural, in the languages of `country`. */
export function listLocalWords(englishWord, country) {
  const key = [englishWord, englishWord.replace(/s$/, '')].find((word) =>
    Object.hasOwn(TRANSLATIONS, word),
  );
  if (!key) return [];
  const languages = [getMainLanguage(country), ...(REGIONAL_LANGUAGES[country] ?? [])];
  return TRANSLATIONS[key]
    .filter((words, index) => languages.includes(COLUMN_LANGUAGES[index]))
    .flatMap((words) => words.split(' '));
}
