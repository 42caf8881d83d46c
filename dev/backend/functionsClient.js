import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { LOOPBACK_HOST, PROJECT_ID } from '../project.js';

// The emulator puts this number in the URL of a background function, and raises it on re-enabling.
let triggerGeneration = 0;

/** Returns the base URL of the selected backend's functions, without a trailing slash. */
export function getFunctionsUrl() {
  return `http://${process.env.FUNCTIONS_HOST}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/**
 * Calls a callable function, as `user` (from `createUser`) or signed out. It rejects with an error
 * that has the function's `code` (such as `invalid-argument`), `message` and `details`.
 */
export async function callFunction(name, data, user) {
  const response = await fetch(`${getFunctionsUrl()}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(user && { Authorization: `Bearer ${user.idToken}` }),
    },
    body: JSON.stringify({ data: data ?? null }),
  });
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new Error(`${name} returned HTTP ${response.status}: ${await response.text()}`);
  }
  const { result, error } = await response.json();
  if (!error) return result;
  const code = error.status.toLowerCase().replaceAll('_', '-');
  throw Object.assign(new Error(error.message), { code, details: error.details });
}

/** Runs an `onSchedule` function once; the emulator has no scheduler. */
export async function runScheduledFunction(name) {
  const response = await fetch(`${getFunctionsUrl()}/${name}-${triggerGeneration}`, {
    method: 'POST',
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`${name} returned HTTP ${response.status}: ${body}`);
}

async function sendHubCommand(hubPort, command) {
  const url = `http://${LOOPBACK_HOST}:${hubPort}/functions/${command}`;
  const response = await fetch(url, { method: 'PUT' });
  const body = await response.text();
  if (!response.ok) throw new Error(`${command} returned HTTP ${response.status}: ${body}`);
}

/** Runs `operation` while Firestore writes fire no trigger, so that they start no worker. */
export async function runWithoutTriggers(hubPort, operation) {
  await sendHubCommand(hubPort, 'disableBackgroundTriggers');
  try {
    await operation();
  } finally {
    await sendHubCommand(hubPort, 'enableBackgroundTriggers');
    triggerGeneration += 1;
  }
}
