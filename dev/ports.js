import { UsageError } from './UsageError.js';

// The last two digits are unique across all ports and sets, so checkouts whose
// EMBELLIE_PORT_OFFSET values are different multiples of 100 never share a port.
const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  phone: 8081,
  browser: 8082,
  hub: 8083,
  logging: 8084,
  websocket: 8085,
  eventarc: 8086,
  tasks: 8087,
  weather: 8088,
  ai: 8089,
  inspector: 8090,
};

// `scratch` is the disposable backend of the data checks, benchmarks and screenshots. Each Jest
// worker has one of the test sets.
const SET_OFFSETS = { dev: 0, scratch: 25, test1: 50, test2: 75 };
const MAX_PORT_OFFSET = 50_000;

export function getPortOffset(environment = process.env) {
  const value = environment.EMBELLIE_PORT_OFFSET || '0';
  if (!/^\d+$/.test(value) || Number(value) > MAX_PORT_OFFSET) {
    throw new UsageError(
      `EMBELLIE_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}; received "${value}".`,
    );
  }
  return Number(value);
}

/** Returns the port of each server in the set `setName`, a key of `SET_OFFSETS`. */
export function getPorts(setName = 'dev', environment = process.env) {
  const offset = SET_OFFSETS[setName] + getPortOffset(environment);
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]),
  );
}
