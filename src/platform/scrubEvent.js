const SENSITIVE_PATTERNS = [
  // URLs carry tile coordinates, API keys and document ids.
  [/\b(?:https?|file):\/\/\S+/g, '[url]'],
  [/[\w.+-]+@[\w-]+(?:\.[\w-]+)+/g, '[email]'],
  [/\beyJ[\w-]+\.[\w-]+\.[\w-]*/g, '[token]'],
  [/-?\b\d{1,3}\.\d{2,}\b/g, '[coordinate]'],
  [/\b\d{1,2}\/\d+\/\d+\b/g, '[tile]'],
];

function scrubText(text) {
  return SENSITIVE_PATTERNS.reduce(
    (scrubbedText, [pattern, replacement]) => scrubbedText?.replace(pattern, replacement),
    text,
  );
}

/** Returns a Sentry event without any position, email address or token. */
export function scrubEvent({ breadcrumbs, extra, request, user, ...event }) {
  return {
    ...event,
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((error) => ({ ...error, value: scrubText(error.value) })),
    },
  };
}
