import { computeDistanceM } from '@embellie/domain/geo';
import { offsetCoordinate } from '@embellie/domain/guidance/compass';
import { minIndex } from 'd3-array';
import { listTravelFixes } from '../../standIns/listTravelFixes.js';

const STEP_M = 15;
const STEP_INTERVAL_MS = 400;
const DEVIATION_M = 150;

/** Moves a simulated `location` along the lines given to `addLine`. It is an external store. */
export function createTravelSimulator(location) {
  const lines = new Set();
  const listeners = new Set();
  let state = { hasLine: false, isPlaying: false };
  let intervalId = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  function pause() {
    clearInterval(intervalId);
    updateState({ isPlaying: false });
  }

  async function play() {
    const position = await location.getPosition();
    const fixes = listTravelFixes([...lines].flat(), STEP_M);
    // Rounding selects the outward half of an out-and-back track.
    const startIndex = minIndex(fixes, (fix) =>
      Math.round(computeDistanceM(position, fix) / STEP_M),
    );
    const remainingFixes = fixes.slice(startIndex).values();
    intervalId = setInterval(() => {
      const { value: fix, done } = remainingFixes.next();
      if (done) pause();
      else location.moveTo(fix);
    }, STEP_INTERVAL_MS);
    updateState({ isPlaying: true });
  }

  async function leaveLine() {
    pause();
    const position = await location.getPosition();
    location.moveTo(offsetCoordinate(position, (position.heading ?? 0) + 90, DEVIATION_M));
  }

  /** Appends `points` to the path, and returns a function that removes them. */
  function addLine(points) {
    lines.add(points);
    updateState({ hasLine: true });
    return () => {
      lines.delete(points);
      updateState({ hasLine: lines.size > 0 });
      pause();
    };
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { getState: () => state, subscribe, addLine, play, pause, leaveLine };
}
