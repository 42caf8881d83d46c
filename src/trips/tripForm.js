import { MAX_TRIP_DAYS, MAX_TRIP_NAME_LENGTH, tripSchema } from '@embellie/domain/trip';
import { ValidationError } from 'yup';

const LIMITS = { maxDays: MAX_TRIP_DAYS, maxLength: MAX_TRIP_NAME_LENGTH };

/** Formik's `validate` for a trip: returns `{ [field]: { key, values } }` to translate. */
export function validateTripForm(values) {
  try {
    tripSchema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(
      error.inner.map(({ path, message }) => [
        path,
        { key: `trips.errors.${message}`, values: LIMITS },
      ]),
    );
  }
}

/** Returns the fields of `tripSchema` in `source`, normalised for storage. */
export function pickTripFields(source) {
  return tripSchema.cast(source, { stripUnknown: true });
}
