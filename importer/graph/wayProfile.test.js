import { createWayProfile } from './wayProfile.js';

function listModes(tags) {
  const profile = createWayProfile(tags);
  return ['car', 'foot'].filter((mode) => profile?.[mode]);
}

it.each([
  [{ highway: 'residential' }, ['car', 'foot']],
  [{ highway: 'construction' }, []],
  [{ highway: 'constructor' }, []],
  [{ highway: 'trunk', motorroad: 'yes' }, ['car']],
  [{ highway: 'footway', access: 'yes' }, ['foot']],
  [{ highway: 'service', access: 'no', foot: 'yes' }, ['foot']],
  [{ highway: 'service', vehicle: 'no', motorcar: 'yes' }, ['car', 'foot']],
  [{ highway: 'service', motor_vehicle: 'agricultural;forestry' }, ['foot']],
  [{ highway: 'service', access: 'private; customers' }, ['car', 'foot']],
  [{ highway: 'service', access: 'unknown' }, ['car', 'foot']],
  [{ highway: 'track' }, ['foot']],
  [{ highway: 'track', tracktype: 'grade1' }, ['car', 'foot']],
  [{ highway: 'primary', oneway: 'reversible' }, ['foot']],
])('opens %j to %j', (tags, expectedModes) => {
  expect(listModes(tags)).toEqual(expectedModes);
});

it.each([
  [{ highway: 'primary', oneway: '-1' }, [false, true]],
  [{ highway: 'motorway' }, [true, false]],
  [{ highway: 'motorway', oneway: 'no' }, [true, true]],
  [{ highway: 'primary', junction: 'circular' }, [true, false]],
])('drives %j forwards and backwards: %j', (tags, expectedDirections) => {
  expect(createWayProfile(tags).car.directions).toEqual(expectedDirections);
});

it.each([
  [{ highway: 'primary', maxspeed: '50 mph' }, 80],
  [{ highway: 'primary', maxspeed: 'FR:urban' }, 50],
  [{ highway: 'primary', maxspeed: '70;90' }, 70],
  [{ highway: 'primary', maxspeed: '0' }, 5],
  [{ highway: 'motorway', maxspeed: 'none' }, 120],
  [{ highway: 'motorway', maxspeed: '130' }, 120],
  [{ highway: 'unclassified', maxspeed: '80' }, 40],
  [{ highway: 'tertiary', surface: 'gravel' }, 25],
])('drives %j at %i km/h', (tags, expectedSpeedKmh) => {
  expect(Math.round(createWayProfile(tags).car.speedKmh)).toBe(expectedSpeedKmh);
});

it('names an unnamed road by its number', () => {
  expect(createWayProfile({ highway: 'primary', ref: 'D 1508' }).name).toBe('D 1508');
});

it('names a motorway by its number rather than its name', () => {
  const tags = { highway: 'motorway', ref: 'A 40', name: 'Autoroute Blanche' };
  expect(createWayProfile(tags).name).toBe('A 40');
});
