import { PROJECT_ID } from '../../dev/project.js';
import * as functionsByName from '../../functions/index.js';

// The manifest of a first-generation function names the project.
process.env.GCLOUD_PROJECT ??= PROJECT_ID;

/** The deployment manifest of each function, as `[name, endpoint]`. */
export const ENDPOINTS = Object.entries(functionsByName).map(([name, declaration]) => [
  name,
  declaration.__endpoint,
]);

/** Lists the functions whose endpoint has `triggerType`: `callableTrigger` or `httpsTrigger`. */
export function listFunctionNames(triggerType) {
  return ENDPOINTS.filter(([, endpoint]) => triggerType in endpoint).map(([name]) => name);
}
