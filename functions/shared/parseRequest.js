import { inspect } from 'node:util';
import { HttpsError } from 'firebase-functions/https';
import { ValidationError } from 'yup';

const MAX_MESSAGE_LENGTH = 200;
const INSPECT_OPTIONS = { depth: 1, maxArrayLength: 5, maxStringLength: 60, breakLength: Infinity };

/** The client SDK encodes `undefined` as `null`, so a null parameter means an omitted one. */
function omitNullParameters(data) {
  return Object.fromEntries(Object.entries(data ?? {}).filter(([, value]) => value !== null));
}

function describeValidationError({ path, type, message, params }) {
  const reason = type === 'typeError' ? `${path} must be of type ${params.type}` : message;
  const value = inspect(params.originalValue, INSPECT_OPTIONS);
  return `${reason.slice(0, MAX_MESSAGE_LENGTH)}; received ${value.slice(0, MAX_MESSAGE_LENGTH)}`;
}

/** Returns the parameters in `data`, or throws `invalid-argument` naming parameter and value. */
export function parseRequest(schema, data) {
  try {
    return schema.validateSync(omitNullParameters(data), { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new HttpsError('invalid-argument', describeValidationError(error));
  }
}
