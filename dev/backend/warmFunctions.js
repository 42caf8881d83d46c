import { getFunctionsUrl } from './functionsClient.js';

// The functions behind the first screens. The others start on their first call.
const CALLABLE_NAMES = [
  'searchPlaces',
  'searchTowns',
  'listTripCandidates',
  'getForecast',
  'getClimate',
  'findRoute',
];
const EMPTY_CALL = {
  method: 'POST',
  headers: { 'Content-Type': 'application/json' },
  body: '{"data":{}}',
};

/** Starts each function's worker. An empty call loads the handler and is then refused. */
export async function warmFunctions() {
  const responses = await Promise.all([
    fetch(`${getFunctionsUrl()}/getTile/0/0/0.png`),
    ...CALLABLE_NAMES.map((name) => fetch(`${getFunctionsUrl()}/${name}`, EMPTY_CALL)),
  ]);
  await Promise.all(responses.map((response) => response.arrayBuffer()));
}
