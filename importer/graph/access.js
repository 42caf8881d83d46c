import { NODE_FLAGS } from '@embellie/domain/routing/cellFormat';

export const ALLOWED = 'allowed';
/** Open only to reach a place on it, so the router pays a penalty. */
export const DESTINATION = 'destination';
export const DENIED = 'denied';

const ALLOWED_VALUES = ['yes', 'designated', 'permissive', 'official', 'public'];
const DESTINATION_VALUES = ['destination', 'customers', 'use_sidepath', 'discouraged'];
const DENIED_VALUES = [
  'no',
  'private',
  'permit',
  'delivery',
  'agricultural',
  'forestry',
  'military',
  'emergency',
  'residents',
  'psv',
  'bus',
];

/** The keys that name a mode, most specific first. They override the general `access` key. */
export const CAR_KEYS = ['motorcar', 'motor_vehicle', 'vehicle'];
export const FOOT_KEYS = ['foot'];

const OPEN_BARRIERS = new Set([
  'gate',
  'lift_gate',
  'swing_gate',
  'sliding_gate',
  'toll_booth',
  'border_control',
  'cattle_grid',
  'entrance',
  'height_restrictor',
  'sally_port',
  'arch',
  'kerb',
  'no',
]);
const SOLID_BARRIERS = new Set(['wall', 'fence', 'hedge', 'retaining_wall']);

export function splitTagValues(value = '') {
  return value.split(';').map((part) => part.trim());
}

function parseAccess(value) {
  const values = splitTagValues(value);
  if (values.some((part) => ALLOWED_VALUES.includes(part))) return ALLOWED;
  if (values.some((part) => DESTINATION_VALUES.includes(part))) return DESTINATION;
  return values.some((part) => DENIED_VALUES.includes(part)) ? DENIED : undefined;
}

function readAccess(tags, keys) {
  const key = keys.find((candidate) => tags[candidate] && parseAccess(tags[candidate]));
  return key && parseAccess(tags[key]);
}

/** Returns the access of a mode. `access=yes` alone does not open a footway to cars. */
export function resolveAccess(tags, modeKeys, isAllowedByDefault) {
  const modeAccess = readAccess(tags, modeKeys);
  if (modeAccess) return modeAccess;
  return isAllowedByDefault ? (readAccess(tags, ['access']) ?? ALLOWED) : DENIED;
}

/** Returns the `NODE_FLAGS` of the modes that a node with `tags` stops. */
export function getBarrierFlags(tags) {
  if (!tags?.barrier) return 0;
  const isUnlocked = tags.locked !== 'yes';
  const car = resolveAccess(tags, CAR_KEYS, isUnlocked && OPEN_BARRIERS.has(tags.barrier));
  const foot = resolveAccess(tags, FOOT_KEYS, isUnlocked && !SOLID_BARRIERS.has(tags.barrier));
  return (
    (car === DENIED ? NODE_FLAGS.carBlocked : 0) | (foot === DENIED ? NODE_FLAGS.footBlocked : 0)
  );
}
