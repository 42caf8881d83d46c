import { categorizeTags } from './categorizeTags.js';
import { createPlaceConsumer } from './placeConsumer.js';
import { computePopularity } from './popularity.js';

const ARTICLE = { wikipedia: 'fr:Article', wikidata: 'Q1' };

describe('categorizeTags', () => {
  it.each([
    ['beach', { natural: 'beach' }],
    ['waterfall', { waterway: 'waterfall' }],
    ['castle', { historic: 'castle', tourism: 'museum' }],
    ['castle', { historic: 'ruins', name: 'Château de Chaumont' }],
    ['castle', { historic: 'castle', access: 'private', ...ARTICLE }],
    ['museum', { tourism: 'museum' }],
    ['village', { place: 'village' }],
    ['cave', { natural: 'cave_entrance' }],
    ['lake', { natural: 'water' }],
    ['viewpoint', { tourism: 'viewpoint' }],
    ['market', { amenity: 'marketplace' }],
    ['monument', { amenity: 'place_of_worship', heritage: '2' }],
    ['natural_site', { natural: 'peak', ...ARTICLE }],
    ['other', { tourism: 'zoo' }],
  ])('gives %s for %j', (expected, tags) => {
    expect(categorizeTags({ name: 'Les Tilleuls', ...tags })).toBe(expected);
  });

  it.each([
    ['an unnamed beach', { natural: 'beach', name: undefined }],
    ['a generic name', { tourism: 'viewpoint', name: 'Point de vue 2' }],
    ['a private beach', { natural: 'beach', access: 'private' }],
    ['a private castle without an article', { historic: 'castle', access: 'private' }],
    ['a plaque', { historic: 'memorial', memorial: 'plaque', ...ARTICLE }],
    ['an ordinary church', { amenity: 'place_of_worship' }],
    ['a river', { natural: 'water', water: 'river' }],
    ['one ride of a theme park', { tourism: 'attraction', attraction: 'roller_coaster' }],
  ])('leaves out %s', (_description, tags) => {
    expect(categorizeTags({ name: 'Les Tilleuls', ...tags })).toBeNull();
  });
});

describe('computePopularity', () => {
  const translations = {
    name: 'A',
    'name:en': 'B',
    'name:de': 'C',
    'name:ru': 'D',
    'name:zh': 'E',
  };

  it('adds points for the article, the listing and the translations', () => {
    expect(computePopularity('castle', { ...ARTICLE, heritage: '2', ...translations })).toBe(28);
  });

  it('ranks a documented commune below an undocumented viewpoint', () => {
    expect(computePopularity('village', { ...ARTICLE, ...translations })).toBe(3);
    expect(computePopularity('viewpoint', {})).toBe(5);
  });

  it('rates a village that is an attraction like any other sight', () => {
    expect(computePopularity('village', { ...ARTICLE, tourism: 'attraction' })).toBe(17);
  });
});

describe('createPlaceConsumer', () => {
  function collectPlaces(feedConsumer) {
    const onPlaces = jest.fn();
    const consumer = createPlaceConsumer({ onPlaces });
    feedConsumer(consumer);
    consumer.finish();
    return onPlaces.mock.lastCall[0];
  }

  function createSquare(tags, sideDegrees) {
    const ring = [
      [0, 0],
      [0, 1],
      [1, 1],
      [1, 0],
      [0, 0],
    ].map(([row, column]) => ({
      lat: 45 + row * sideDegrees,
      lon: 6 + column * sideDegrees,
    }));
    return { osmId: 'way/1', tags, polygons: [[ring]] };
  }

  it('keeps the better documented of a node and an area of one place', () => {
    const tags = { historic: 'castle', name: 'Château de Duingt' };

    const places = collectPlaces((consumer) => {
      consumer.onNode({ id: 1, lat: 45, lon: 6, tags });
      consumer.onArea(createSquare({ ...tags, ...ARTICLE }, 0.002));
    });

    expect(places).toMatchObject([{ osmId: 'way/1', wikidataId: 'Q1', lat: 45.001, lon: 6.001 }]);
  });

  it('keeps namesakes that are far apart', () => {
    const tags = { natural: 'beach', name: 'Grande Plage' };

    const places = collectPlaces((consumer) => {
      consumer.onNode({ id: 1, lat: 47, lon: -2, tags });
      consumer.onNode({ id: 2, lat: 47.01, lon: -2, tags });
    });

    expect(places).toHaveLength(2);
  });

  it('leaves out a small pond', () => {
    const pond = createSquare({ natural: 'water', name: 'Mare aux Canards' }, 0.0003);

    expect(collectPlaces((consumer) => consumer.onArea(pond))).toEqual([]);
  });

  it('keeps translated and alternate names', () => {
    const tags = {
      tourism: 'museum',
      name: 'Musée',
      'name:en': 'Museum',
      alt_name: 'Cohue; Halle',
    };

    const places = collectPlaces((consumer) => consumer.onNode({ id: 1, lat: 45, lon: 6, tags }));

    expect(places).toMatchObject([{ names: { en: 'Museum' }, alternateNames: ['Cohue', 'Halle'] }]);
  });
});
