/** One row per month, from January. The themes of a row alternate by year. */
const THEMES = [
  [
    { fr: 'Lumière d’hiver', en: 'Winter light', category: 'viewpoint' },
    { fr: 'Givre et glace', en: 'Frost and ice', category: 'waterfall' },
  ],
  [
    { fr: 'Sous la terre', en: 'Underground', category: 'cave' },
    { fr: 'Détails de musée', en: 'Museum details', category: 'museum' },
  ],
  [
    { fr: 'Eaux vives', en: 'Running water', category: 'waterfall' },
    { fr: 'Ponts et passerelles', en: 'Bridges and walkways', category: 'monument' },
  ],
  [
    { fr: 'Reflets', en: 'Reflections', category: 'lake' },
    { fr: 'Après la pluie', en: 'After the rain', category: 'natural_site' },
  ],
  [
    { fr: 'Villages en fleurs', en: 'Villages in bloom', category: 'village' },
    { fr: 'Marées', en: 'Tides', category: 'beach' },
  ],
  [
    { fr: 'Pierre et ciel', en: 'Stone and sky', category: 'castle' },
    { fr: 'Au fil du sentier', en: 'Along the trail', category: 'trail' },
  ],
  [
    { fr: 'Criques secrètes', en: 'Hidden coves', category: 'beach' },
    { fr: 'Lacs d’altitude', en: 'Mountain lakes', category: 'lake' },
  ],
  [
    { fr: 'Sur les crêtes', en: 'On the ridge', category: 'trail' },
    { fr: 'Heure dorée', en: 'Golden hour', category: 'viewpoint' },
  ],
  [
    { fr: 'Jour de marché', en: 'Market day', category: 'market' },
    { fr: 'Portes et ruelles', en: 'Doors and lanes', category: 'village' },
  ],
  [
    { fr: 'Couleurs d’automne', en: 'Autumn colours', category: 'natural_site' },
    { fr: 'Ruines', en: 'Ruins', category: 'castle' },
  ],
  [
    { fr: 'Dans la brume', en: 'In the mist', category: 'lake' },
    { fr: 'Vu d’en haut', en: 'From above', category: 'viewpoint' },
  ],
  [
    { fr: 'À la nuit tombée', en: 'After dark', category: 'monument' },
    { fr: 'Première neige', en: 'First snow', category: 'village' },
  ],
];

/** Returns the challenge of the UTC month of `now`. `now` and `endsAt` are epoch milliseconds. */
export function getChallenge(now) {
  const date = new Date(now);
  const month = date.toISOString().slice(0, 7);
  const monthThemes = THEMES[date.getUTCMonth()];
  const { category, ...theme } = monthThemes[date.getUTCFullYear() % monthThemes.length];
  const endsAt = Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1);
  return { id: month, month, theme, category, endsAt };
}
