import { getCompassPoint } from '@embellie/domain/guidance/compass';

/** Beyond this distance, the "Then" chip gives the distance rather than the next manoeuvre. */
const MAX_CHAINED_DISTANCE_M = 500;

const DIRECTION_ICONS = {
  straight: 'arrow-up',
  slightLeft: 'arrow-top-left',
  left: 'arrow-left-top',
  sharpLeft: 'arrow-bottom-left',
  slightRight: 'arrow-top-right',
  right: 'arrow-right-top',
  sharpRight: 'arrow-bottom-right',
  uTurn: 'arrow-u-down-left',
};

const TYPE_ICONS = {
  merge: 'call-merge',
  roundabout: 'rotate-left',
  ferry: 'ferry',
  walk: 'walk',
  straightLine: 'compass-outline',
  arrive: 'flag-checkered',
};

const STREETLESS_TYPES = new Set(['ferry', 'walk', 'straightLine', 'arrive']);

const toLowerInitial = (text) => text[0].toLowerCase() + text.slice(1);

function getSide(direction) {
  if (/left/i.test(direction)) return 'left';
  return /right/i.test(direction) ? 'right' : 'straight';
}

function getActionKey({ type, direction, exitNumber }) {
  if (type === 'turn') return `turn.${direction}`;
  if (type === 'fork' || type === 'ramp') return `${type}.${getSide(direction)}`;
  return type === 'roundabout' && exitNumber ? 'roundaboutExit' : type;
}

export function describeBearing(t, bearing) {
  return t(`directions.compass.${getCompassPoint(bearing)}`);
}

/**
 * Words a step of a route as `{ icon, action, lead, streetName }`, such as "Turn left", "Turn left
 * onto" and "Rue Royale". `lead` and `streetName` are null when there is no street to name.
 */
export function describeStep(t, step) {
  const action = t(`directions.actions.${getActionKey(step)}`, {
    compass: describeBearing(t, step.bearing),
    count: step.exitNumber,
    ordinal: true,
  });
  const icon = TYPE_ICONS[step.type] ?? DIRECTION_ICONS[step.direction];
  if (!step.streetName || STREETLESS_TYPES.has(step.type)) {
    return { icon, action, lead: null, streetName: null };
  }
  const leadKey = step.type === 'depart' ? 'directions.along' : 'directions.onto';
  return { icon, action, lead: t(leadKey, { action }), streetName: step.streetName };
}

/** Returns the `{ icon, text }` of what follows `steps[stepIndex]`, or null after the last step. */
export function describeFollowingStep(t, { steps, stepIndex, formatLength }) {
  const [step, nextStep] = steps.slice(stepIndex, stepIndex + 2);
  if (!nextStep) return null;
  if (step.distanceM > MAX_CHAINED_DISTANCE_M) {
    const text = t('directions.straightOn', { distance: formatLength(step.distanceM) });
    return { icon: DIRECTION_ICONS.straight, text };
  }
  const { icon, action } = describeStep(t, nextStep);
  return { icon, text: toLowerInitial(action) };
}

/** Returns the sentence to speak for `step`, `distanceM` before it or, if that is null, at it. */
export function describeAnnouncement(t, { step, distanceM }) {
  const { action, lead, streetName } = describeStep(t, step);
  const instruction = streetName ? `${lead} ${streetName}` : action;
  if (distanceM === null) return instruction;
  return t('directions.voice.ahead', { distanceM, instruction: toLowerInitial(instruction) });
}

/** Explains why a route request failed with `error`. */
export function describeRouteError(t, error) {
  const cause = error.details?.reason ?? (error.isConnectionError ? 'connection' : 'unknown');
  return t(`directions.failures.${cause}`);
}
