import { MIN_PLACE_NAME_LENGTH } from '@embellie/domain/community/submissions';

/** Returns a Formik `validate` function for a domain `schema`, whose messages are codes. */
export function createValidator(schema) {
  const toFieldError = ({ path, message, params }) => [
    path,
    {
      key: `community.fieldErrors.${message}`,
      values: { max: params.max, minNameLength: MIN_PLACE_NAME_LENGTH },
    },
  ];
  return (values) =>
    schema.validate(values, { abortEarly: false }).then(
      () => ({}),
      (error) => Object.fromEntries(error.inner.map(toFieldError)),
    );
}
