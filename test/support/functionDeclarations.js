import * as functionsByName from '../../functions/index.js';

/** The deployment manifest of each function, as `[name, endpoint]`. */
export const ENDPOINTS = Object.entries(functionsByName).map(([name, declaration]) => [
  name,
  declaration.__endpoint,
]);

/** Lists the functions whose endpoint has `triggerType`: `callableTrigger` or `httpsTrigger`. */
export function listFunctionNames(triggerType) {
  return ENDPOINTS.filter(([, endpoint]) => triggerType in endpoint).map(([name]) => name);
}
