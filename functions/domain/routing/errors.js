export const ROUTE_FAILURES = [
  'originOffNetwork',
  'destinationOffNetwork',
  'noRoute',
  'tooFarToWalk',
  'searchLimit',
];

/** An expected routing failure. `reason` is one of `ROUTE_FAILURES`, for the app to word. */
export class RouteError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'RouteError';
    this.reason = reason;
  }
}
