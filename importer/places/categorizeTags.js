const hasArticle = (tags) => Boolean(tags.wikipedia);
const isNotable = (tags) => hasArticle(tags) || tags.tourism === 'attraction';
const isNotableOrListed = (tags) => isNotable(tags) || Boolean(tags.heritage);
const isLake = ({ water = 'lake' }) => ['lake', 'reservoir', 'pond', 'lagoon'].includes(water);
const isMegalith = (tags) =>
  /^(dolmen|menhir|cairn|tumulus|alignement|allée couverte)/i.test(tags.name);
const isRuinedCastle = (tags) =>
  tags.ruins === 'castle' || /^(ch[aâ]teau|castell|castillo|burg|schloss)|castle$/i.test(tags.name);

/** Rows of `[category, key, values, condition]`. The first row that matches decides. */
const CATEGORY_RULES = [
  ['castle', 'historic', ['castle', 'fort']],
  ['castle', 'historic', ['ruins'], isRuinedCastle],
  ['castle', 'historic', ['manor', 'palace'], isNotable],
  ['museum', 'tourism', ['museum']],
  ['museum', 'tourism', ['gallery'], hasArticle],
  ['beach', 'natural', ['beach']],
  ['waterfall', 'waterway', ['waterfall']],
  ['waterfall', 'natural', ['waterfall']],
  ['cave', 'natural', ['cave_entrance']],
  ['lake', 'natural', ['water'], isLake],
  ['lake', 'landuse', ['reservoir'], isNotable],
  ['market', 'amenity', ['marketplace']],
  ['village', 'place', ['village']],
  ['village', 'place', ['hamlet'], (tags) => tags.tourism === 'attraction'],
  ['monument', 'historic', ['monument', 'city_gate', 'aqueduct', 'monastery']],
  ['monument', 'historic', ['archaeological_site'], isMegalith],
  ['monument', 'historic', ['archaeological_site', 'ruins', 'tower'], isNotableOrListed],
  ['monument', 'historic', ['memorial', 'citywalls', 'bridge', 'building', 'yes'], isNotable],
  ['monument', 'amenity', ['place_of_worship', 'monastery'], isNotableOrListed],
  ['monument', 'man_made', ['lighthouse', 'windmill', 'bridge'], isNotable],
  ['viewpoint', 'tourism', ['viewpoint']],
  ['natural_site', 'natural', ['gorge', 'arch', 'hot_spring', 'volcano']],
  ['natural_site', 'natural', ['peak', 'glacier', 'cliff', 'cape', 'dune'], isNotable],
  ['natural_site', 'natural', ['rock', 'stone', 'spring', 'tree', 'wetland', 'valley'], isNotable],
  ['natural_site', 'place', ['island', 'islet'], (tags) => tags.tourism === 'attraction'],
  ['natural_site', 'leisure', ['nature_reserve']],
  ['natural_site', 'boundary', ['national_park']],
  ['other', 'leisure', ['garden', 'park'], isNotable],
  ['other', 'tourism', ['zoo', 'aquarium', 'theme_park']],
  // An `attraction` tag marks one ride or enclosure within a park.
  ['other', 'tourism', ['attraction'], (tags) => !tags.attraction && !tags.highway && !tags.shop],
];

const CLOSED_ACCESS = new Set(['private', 'no', 'military']);
const PLAQUE_TYPES = new Set(['plaque', 'blue_plaque', 'stolperstein']);
const GENERIC_NAME =
  /^(point de vue|viewpoint|mirador|aussichtspunkt|panorama|table d.orientation|mairie|cascade|rock)?[\s\d]*$/i;

/** A private castle with an encyclopaedia article, such as a royal residence, is seen from outside. */
function isPublic(tags) {
  if (tags.historic === 'castle' && hasArticle(tags)) return true;
  const isPrivateHouse = tags.building === 'house' && !tags.tourism;
  return !CLOSED_ACCESS.has(tags.access) && !isPrivateHouse && tags.tourism !== 'hotel';
}

function isSight(tags) {
  return (
    !GENERIC_NAME.test(tags.name) &&
    !PLAQUE_TYPES.has(tags.memorial ?? tags['memorial:type']) &&
    tags.disused !== 'yes' &&
    (tags.amenity !== 'townhall' || tags.tourism === 'attraction')
  );
}

/** Returns the category of a named, public place that is worth a visit, or null. */
export function categorizeTags(tags) {
  if (!tags.name || !isSight(tags) || !isPublic(tags)) return null;
  const rule = CATEGORY_RULES.find(
    ([, key, values, condition]) => values.includes(tags[key]) && (condition?.(tags) ?? true),
  );
  return rule?.[0] ?? null;
}
