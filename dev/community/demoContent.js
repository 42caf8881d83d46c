// An `author` is an index into the demo accounts: 0 is the demo login, and N is "Demo N".

const LAKE = "Lac d'Annecy";
const CASTLE = 'Château de Menthon-Saint-Bernard';
const WATERFALL = "Cascade d'Angon";
const PASS = 'Col de la Forclaz';
const TRAIL = 'Tour du mont Veyrier';

/** A pending item gets `approvalCount` votes, so that one more from the demo login can decide it. */
export const REVIEWS = [
  {
    place: LAKE,
    author: 1,
    rating: 5,
    text: 'Avis de démonstration. Une eau limpide, surtout tôt le matin avant les bateaux.',
  },
  {
    place: LAKE,
    author: 2,
    rating: 4,
    text: 'Demo review. The cycle path is flat and easy with children, but busy in August.',
  },
  { place: LAKE, author: 0, rating: 5, text: 'Demo review. Worth the trip in any season.' },
  {
    place: CASTLE,
    author: 3,
    rating: 5,
    text: 'Avis de démonstration. La visite guidée est idéale un jour de pluie.',
  },
  {
    place: CASTLE,
    author: 4,
    rating: 4,
    text: 'Demo review. A fine library, and the terrace looks over the whole lake.',
  },
  {
    place: CASTLE,
    author: 6,
    rating: 1,
    text: 'Demo review. Cheap tickets on my website!',
    isReported: true,
  },
  {
    place: TRAIL,
    author: 5,
    rating: 5,
    text: 'Avis de démonstration. Une montée raide, puis une vue superbe depuis la crête.',
  },
  {
    place: TRAIL,
    author: 2,
    rating: 4,
    text: 'Demo review. Take water: there is none on the ridge.',
  },
  {
    place: WATERFALL,
    author: 1,
    rating: 4,
    text: 'Demo review. The ledge is slippery after rain.',
    status: 'pending',
    approvalCount: 2,
  },
  {
    place: PASS,
    author: 4,
    rating: 5,
    text: 'Avis de démonstration. Venez au coucher du soleil pour voir les parapentes.',
    status: 'pending',
  },
  {
    place: PASS,
    author: 0,
    rating: 4,
    text: 'Demo review. The car park fills by ten.',
    status: 'pending',
    approvalCount: 1,
  },
];

export const PHOTOS = [
  { place: LAKE, author: 1 },
  { place: LAKE, author: 2 },
  { place: LAKE, author: 0 },
  { place: CASTLE, author: 3 },
  { place: CASTLE, author: 4 },
  { place: TRAIL, author: 5 },
  { place: TRAIL, author: 6, isReported: true },
  { place: WATERFALL, author: 3, status: 'pending', approvalCount: 2 },
  { place: "Plage d'Albigny", author: 5, status: 'pending' },
  { place: CASTLE, author: 0, status: 'pending', approvalCount: 1 },
];

/** This month's entries, each liked by `likeCount` other demo accounts. */
export const ENTRIES = [
  { place: PASS, author: 1, likeCount: 4 },
  { place: WATERFALL, author: 2, likeCount: 3 },
  { place: 'Château de Duingt', author: 3, likeCount: 2 },
  { place: 'Talloires', author: 4, likeCount: 1 },
  { place: LAKE, author: 5, likeCount: 1 },
  { place: 'Gorges du Fier', author: 6, likeCount: 0 },
];

/** The winners of the previous months, the latest first. */
export const WINNERS = [
  { place: "Palais de l'Île", author: 5, likeCount: 5 },
  { place: 'Crêt de Châtillon', author: 6, likeCount: 4 },
  { place: 'Château de Montrottier', author: 2, likeCount: 6 },
];

/** `trackShare` is the position along the trail, from 0 to 1. */
export const DANGER_REPORTS = [
  {
    place: TRAIL,
    author: 2,
    type: 'fallen_tree',
    note: 'Demo report. A beech lies across the path; pass on the uphill side.',
    trackShare: 0.3,
    ageHours: 5,
    confirmCount: 2,
  },
  {
    place: TRAIL,
    author: 0,
    type: 'landslide',
    note: 'Signalement de démonstration. Pierres instables dans la descente.',
    trackShare: 0.7,
    ageHours: 26,
    confirmCount: 0,
  },
];

/** The tag in a description selects the verdict of the AI stand-in. */
export const SUBMISSIONS = [
  {
    author: 0,
    name: 'Belvédère de démonstration',
    category: 'viewpoint',
    lat: 45.8721,
    lon: 6.1189,
    description: 'Demo submission. A bench above the lake.',
  },
  {
    author: 0,
    name: 'Grotte de démonstration',
    category: 'cave',
    lat: 45.8402,
    lon: 6.1102,
    description: 'Demo submission. #reject',
  },
  {
    author: 0,
    name: 'Crique de démonstration',
    category: 'beach',
    lat: 45.8531,
    lon: 6.1934,
    description: 'Demo submission. #unsure',
  },
  {
    author: 3,
    name: 'Cascade de démonstration',
    category: 'waterfall',
    lat: 45.9312,
    lon: 6.2254,
    description: 'Demo submission. It only flows in spring. #unsure',
  },
  {
    author: 4,
    name: 'Tour de démonstration',
    category: 'castle',
    lat: 45.9478,
    lon: 6.0861,
    description: 'Demo submission. A ruined tower in the woods. #reject',
    appealNote: 'Demo appeal. The tower is on a public footpath.',
  },
];
