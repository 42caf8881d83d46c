import { number, object, string } from 'yup';
import { LANGUAGES } from './languages.js';

export const latitudeSchema = number().required().min(-90).max(90);
export const longitudeSchema = number().required().min(-180).max(180);
export const coordinateSchema = object({ lat: latitudeSchema, lon: longitudeSchema });
export const languageSchema = string().oneOf(LANGUAGES);
export const documentIdSchema = string().matches(
  /^(?!__)[\w-]{1,200}$/,
  '${path} must be 1 to 200 letters, digits, hyphens or underscores',
);
