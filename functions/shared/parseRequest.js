import { inspect } from 'node:util';
import { HttpsError } from 'firebase-functions/https';
import { ValidationError } from 'yup';

const MAX_MESSAGE_LENGTH = 200;
// Above what any schema accepts. yup validates every element of an array that is too long.
const MAX_VALUE_COUNT = 500;
const INSPECT_OPTIONS = { depth: 1, maxArrayLength: 5, maxStringLength: 60, breakLength: Infinity };

function describeValue(value) {
  return inspect(value, INSPECT_OPTIONS).slice(0, MAX_MESSAGE_LENGTH);
}

function isContainer(value) {
  return typeof value === 'object' && value !== null;
}

function assertParameterObject(data) {
  if (isContainer(data) && !Array.isArray(data)) return;
  const message = `The request data must be an object; received ${describeValue(data)}`;
  throw new HttpsError('invalid-argument', message);
}

/** Adds the size of each array and object in `data` to the count before reading its elements. */
function assertValueCount(data) {
  const queue = [['data', data]];
  let valueCount = 0;
  for (const [name, container] of queue) {
    const { length } = Array.isArray(container) ? container : Object.keys(container);
    valueCount += length;
    if (valueCount > MAX_VALUE_COUNT) {
      const size = `${name.slice(0, MAX_MESSAGE_LENGTH)} has ${length} elements`;
      const message = `${size}; the limit is ${MAX_VALUE_COUNT} values in a request`;
      throw new HttpsError('invalid-argument', message);
    }
    queue.push(...Object.entries(container).filter(([, value]) => isContainer(value)));
  }
}

/** The client SDK encodes `undefined` as `null`, so a null parameter means an omitted one. */
function omitNullParameters(data) {
  return Object.fromEntries(Object.entries(data).filter(([, value]) => value !== null));
}

function describeValidationError({ path, type, message, params }) {
  const reason = type === 'typeError' ? `${path} must be of type ${params.type}` : message;
  return `${reason.slice(0, MAX_MESSAGE_LENGTH)}; received ${describeValue(params.originalValue)}`;
}

/** Returns the parameters in `data`, or throws `invalid-argument` naming parameter and value. */
export function parseRequest(schema, data) {
  assertParameterObject(data);
  assertValueCount(data);
  try {
    return schema.validateSync(omitNullParameters(data), { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new HttpsError('invalid-argument', describeValidationError(error));
  }
}
