import { coordinateSchema, languageSchema } from '@embellie/domain/schemas';
import { array, object } from 'yup';
import { parseRequest } from './parseRequest.js';

const schema = object({ center: coordinateSchema.required(), language: languageSchema });

test('names the parameter and the value that is out of range', () => {
  expect(() => parseRequest(schema, { center: { lat: 91, lon: 0 } })).toThrow(
    'center.lat must be less than or equal to 90; received 91',
  );
});

test('refuses a number sent as a string', () => {
  expect(() => parseRequest(schema, { center: { lat: '45', lon: 0 } })).toThrow(
    "center.lat must be of type number; received '45'",
  );
});

test('treats a null parameter as omitted', () => {
  const center = { lat: 45, lon: 6 };
  expect(parseRequest(schema, { center, language: null })).toEqual({ center });
});

test('refuses an oversized array without reading an element', () => {
  const readElement = jest.fn();
  const stops = Object.defineProperty(Array(1000), 0, { enumerable: true, get: readElement });

  expect(() => parseRequest(object({ stops: array(coordinateSchema) }), { stops })).toThrow(
    'stops has 1000 elements; the limit is 500 values in a request',
  );
  expect(readElement).not.toHaveBeenCalled();
});

test('counts the values of nested arrays together', () => {
  const center = Array(30).fill(Array(30).fill(0));
  expect(() => parseRequest(schema, { center })).toThrow('the limit is 500 values in a request');
});

test('refuses data that is a string', () => {
  expect(() => parseRequest(schema, 'Annecy')).toThrow("must be an object; received 'Annecy'");
});
