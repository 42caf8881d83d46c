// GeoNames lists the alternate names of a town without their language. These tables give the
// French and English names of the towns and regions where they differ from the GeoNames name.

/** By country, rows of the local name, the French name and the English name. */
const TOWN_NAME_ROWS = {
  BE: [
    ['Brussel', 'Bruxelles', 'Brussels'],
    ['Antwerpen', 'Anvers', 'Antwerp'],
    ['Gent', 'Gand', 'Ghent'],
    ['Brugge', 'Bruges', 'Bruges'],
    ['Leuven', 'Louvain', 'Leuven'],
    ['Mechelen', 'Malines', 'Mechelen'],
    ['Oostende', 'Ostende', 'Ostend'],
    ['Kortrijk', 'Courtrai', 'Kortrijk'],
    ['Ieper', 'Ypres', 'Ypres'],
  ],
  CH: [
    ['Genève', 'Genève', 'Geneva'],
    ['Basel', 'Bâle', 'Basel'],
    ['Bern', 'Berne', 'Bern'],
    ['Zürich', 'Zurich', 'Zurich'],
    ['Luzern', 'Lucerne', 'Lucerne'],
    ['Sankt Gallen', 'Saint-Gall', 'St. Gallen'],
    ['Sitten', 'Sion', 'Sion'],
    ['Chur', 'Coire', 'Chur'],
    ['Schaffhausen', 'Schaffhouse', 'Schaffhausen'],
    ['Thun', 'Thoune', 'Thun'],
  ],
  DE: [
    ['München', 'Munich', 'Munich'],
    ['Köln', 'Cologne', 'Cologne'],
    ['Hamburg', 'Hambourg', 'Hamburg'],
    ['Frankfurt am Main', 'Francfort-sur-le-Main', 'Frankfurt am Main'],
    ['Nürnberg', 'Nuremberg', 'Nuremberg'],
    ['Dresden', 'Dresde', 'Dresden'],
    ['Bremen', 'Brême', 'Bremen'],
    ['Hannover', 'Hanovre', 'Hanover'],
    ['Aachen', 'Aix-la-Chapelle', 'Aachen'],
    ['Trier', 'Trèves', 'Trier'],
    ['Mainz', 'Mayence', 'Mainz'],
    ['Koblenz', 'Coblence', 'Koblenz'],
    ['Saarbrücken', 'Sarrebruck', 'Saarbrücken'],
    ['Freiburg', 'Fribourg-en-Brisgau', 'Freiburg'],
    ['Regensburg', 'Ratisbonne', 'Regensburg'],
    ['Konstanz', 'Constance', 'Konstanz'],
  ],
  ES: [
    ['Barcelona', 'Barcelone', 'Barcelona'],
    ['Sevilla', 'Séville', 'Seville'],
    ['Zaragoza', 'Saragosse', 'Zaragoza'],
    ['Granada', 'Grenade', 'Granada'],
    ['Córdoba', 'Cordoue', 'Córdoba'],
    ['Toledo', 'Tolède', 'Toledo'],
    ['Girona', 'Gérone', 'Girona'],
    ['Pamplona', 'Pampelune', 'Pamplona'],
    ['Salamanca', 'Salamanque', 'Salamanca'],
    ['Cadiz', 'Cadix', 'Cádiz'],
    ['Donostia / San Sebastián', 'Saint-Sébastien', 'San Sebastián'],
    ['Santiago de Compostela', 'Saint-Jacques-de-Compostelle', 'Santiago de Compostela'],
  ],
  FR: [['Dunkerque', 'Dunkerque', 'Dunkirk']],
  GB: [
    ['London', 'Londres', 'London'],
    ['Edinburgh', 'Édimbourg', 'Edinburgh'],
    ['Dover', 'Douvres', 'Dover'],
  ],
};

/** By GeoNames region code. */
const FRENCH_REGION_NAMES = {
  'BE.BRU': 'Bruxelles-Capitale',
  'BE.VLG': 'Flandre',
  'BE.WAL': 'Wallonie',
  'CH.AG': 'Argovie',
  'CH.AI': 'Appenzell Rhodes-Intérieures',
  'CH.AR': 'Appenzell Rhodes-Extérieures',
  'CH.BE': 'Berne',
  'CH.BL': 'Bâle-Campagne',
  'CH.BS': 'Bâle-Ville',
  'CH.GE': 'Genève',
  'CH.GL': 'Glaris',
  'CH.NW': 'Nidwald',
  'CH.OW': 'Obwald',
  'CH.SG': 'Saint-Gall',
  'CH.SH': 'Schaffhouse',
  'CH.SO': 'Soleure',
  'CH.SZ': 'Schwytz',
  'CH.TG': 'Thurgovie',
  'CH.TI': 'Tessin',
  'CH.ZG': 'Zoug',
  'DE.01': 'Bade-Wurtemberg',
  'DE.02': 'Bavière',
  'DE.03': 'Brême',
  'DE.04': 'Hambourg',
  'DE.05': 'Hesse',
  'DE.06': 'Basse-Saxe',
  'DE.07': 'Rhénanie-du-Nord-Westphalie',
  'DE.08': 'Rhénanie-Palatinat',
  'DE.09': 'Sarre',
  'DE.11': 'Brandebourg',
  'DE.12': 'Mecklembourg-Poméranie-Occidentale',
  'DE.13': 'Saxe',
  'DE.14': 'Saxe-Anhalt',
  'DE.15': 'Thuringe',
  'DE.16': 'Berlin',
  'ES.07': 'Îles Baléares',
  'ES.31': 'Murcie',
  'ES.34': 'Asturies',
  'ES.39': 'Cantabrie',
  'ES.51': 'Andalousie',
  'ES.53': 'Îles Canaries',
  'ES.54': 'Castille-La Manche',
  'ES.55': 'Castille-et-León',
  'ES.56': 'Catalogne',
  'ES.57': 'Estrémadure',
  'ES.58': 'Galice',
  'ES.59': 'Pays basque',
  'ES.60': 'Communauté valencienne',
  'FR.53': 'Bretagne',
  'FR.28': 'Normandie',
  'FR.75': 'Nouvelle-Aquitaine',
  'FR.94': 'Corse',
  'GB.ENG': 'Angleterre',
  'GB.NIR': 'Irlande du Nord',
  'GB.SCT': 'Écosse',
  'GB.WLS': 'Pays de Galles',
};

/** The tables hold only large towns; a village of the same name keeps its own. */
const MIN_EXONYM_POPULATION = 20_000;

/** Returns `{ fr, en }` for a town that has an exonym, or undefined. */
export function findTownNames({ name, country, population }) {
  if (population < MIN_EXONYM_POPULATION) return undefined;
  const row = TOWN_NAME_ROWS[country]?.find((names) => names.includes(name));
  return row && { fr: row[1], en: row[2] };
}

export function findRegionNames(regionCode) {
  const frenchName = FRENCH_REGION_NAMES[regionCode];
  return frenchName && { fr: frenchName };
}
