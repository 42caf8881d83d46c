import { coordinateSchema, languageSchema } from '@embellie/domain/schemas';
import { object } from 'yup';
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
