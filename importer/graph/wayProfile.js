import { EDGE_FLAGS } from '@embellie/domain/routing/cellFormat';
import { LOCAL_LEVEL } from '@embellie/domain/routing/cellGrid';
import { MAX_CAR_SPEED_KMH, WALKING_SPEED_KMH } from '@embellie/domain/routing/travelModes';
import { WALKING_KM_PER_HOUR } from '@embellie/domain/trail';
import { CAR_KEYS, DENIED, DESTINATION, FOOT_KEYS, resolveAccess } from './access.js';
import { FERRY_CLASS, ROAD_CLASSES } from './roadClasses.js';

const DESTINATION_COST_FACTOR = 3;
const MAX_NAME_LENGTH = 120;

const MIN_SPEED_LIMIT_KMH = 5;
const KMH_PER_MPH = 1.609344;
const ZONE_SPEED_LIMITS_KMH = new Map([
  ['urban', 50],
  ['rural', 80],
  ['zone30', 30],
  ['living_street', 20],
  ['walk', 6],
]);
const UNPAVED_SPEED_KMH = 25;
const UNPAVED_SURFACE = /^(unpaved|compacted|(fine_)?gravel|pebblestone|ground|dirt|earth|grass)$/;
const PAVED_SURFACE = /^(paved|asphalt|concrete)$/;

function getRoadClass(tags) {
  return tags.route === 'ferry' ? FERRY_CLASS : ROAD_CLASSES.get(tags.highway);
}

function isRoundabout(tags) {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

function hasTag(tags, key) {
  return tags[key] !== undefined && tags[key] !== 'no';
}

/** Parses `50`, `30 mph` or `FR:urban`; returns undefined for anything else, such as `none`. */
function parseSpeedLimitKmh(value = '') {
  const [, number, unit] = /^(\d+(?:\.\d+)?)\s*(mph)?/.exec(value) ?? [];
  if (number === undefined) return ZONE_SPEED_LIMITS_KMH.get(value.split(':').at(-1));
  return Math.max(MIN_SPEED_LIMIT_KMH, Number(number) * (unit ? KMH_PER_MPH : 1));
}

/** A limit can raise the speed of a through road, but only lowers that of a local one. */
function computeCarSpeedKmh(tags, { speedKmh, level }) {
  return Math.min(
    parseSpeedLimitKmh(tags.maxspeed) ?? speedKmh,
    level === LOCAL_LEVEL ? speedKmh : MAX_CAR_SPEED_KMH,
    UNPAVED_SURFACE.test(tags.surface) ? UNPAVED_SPEED_KMH : Infinity,
  );
}

/** Returns whether a car may follow the way `[forwards, backwards]`. */
function readCarDirections(tags) {
  const oneway = tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway;
  if (['yes', 'true', '1'].includes(oneway)) return [true, false];
  if (['-1', 'reverse'].includes(oneway)) return [false, true];
  if (oneway === 'reversible') return [false, false];
  const isImplied = oneway === undefined && (isRoundabout(tags) || tags.highway === 'motorway');
  return [true, !isImplied];
}

function computeCostFactor(classFactor, access) {
  return classFactor * (access === DESTINATION ? DESTINATION_COST_FACTOR : 1);
}

function isPavedTrack(tags) {
  const isPaved = tags.tracktype === 'grade1' || PAVED_SURFACE.test(tags.surface);
  return tags.highway === 'track' && isPaved;
}

function createCarProfile(tags, roadClass) {
  if (!roadClass.speedKmh || tags.area === 'yes' || tags.smoothness === 'impassable') return null;
  const isOpen = (roadClass.allowsCar || isPavedTrack(tags)) && tags.service !== 'emergency_access';
  const access = resolveAccess(tags, CAR_KEYS, isOpen);
  const directions = readCarDirections(tags);
  if (access === DENIED || !directions.includes(true)) return null;
  return {
    directions,
    speedKmh: computeCarSpeedKmh(tags, roadClass),
    costFactor: computeCostFactor(roadClass.carFactor, access),
  };
}

/** Via ferratas and alpine routes need equipment, whatever their access tags say. */
function needsClimbing(tags) {
  return hasTag(tags, 'via_ferrata_scale') || /alpine|T[4-6]/.test(tags.sac_scale ?? '');
}

function createFootProfile(tags, roadClass) {
  const access = resolveAccess(tags, FOOT_KEYS, roadClass.allowsFoot && tags.motorroad !== 'yes');
  if (access === DENIED || needsClimbing(tags)) return null;
  const isMountainPath = /mountain/.test(tags.sac_scale ?? '');
  return {
    speedKmh: isMountainPath ? WALKING_KM_PER_HOUR : WALKING_SPEED_KMH,
    costFactor: computeCostFactor(roadClass.footFactor, access),
  };
}

/** Signs give a motorway's number, and any other road's name. */
function readName({ highway, name, ref }) {
  const label = highway === 'motorway' ? (ref ?? name) : (name ?? ref);
  return (label ?? '').slice(0, MAX_NAME_LENGTH);
}

function readFlags(tags, roadClass) {
  return (
    roadClass.flags |
    (isRoundabout(tags) ? EDGE_FLAGS.roundabout : 0) |
    (tags.tunnel === 'yes' ? EDGE_FLAGS.tunnel : 0)
  );
}

/**
 * Reads what routing needs from the tags of a way, or returns null if neither mode can use it.
 * `car` and `foot` are `{ speedKmh, costFactor }`, or null without access.
 */
export function createWayProfile(tags) {
  const roadClass = getRoadClass(tags);
  if (!roadClass) return null;
  const car = createCarProfile(tags, roadClass);
  const foot = createFootProfile(tags, roadClass);
  if (!car && !foot) return null;
  return {
    car,
    foot,
    level: car ? roadClass.level : LOCAL_LEVEL,
    flags: readFlags(tags, roadClass),
    name: readName(tags),
    followsTerrain: !hasTag(tags, 'bridge') && !hasTag(tags, 'tunnel'),
  };
}
