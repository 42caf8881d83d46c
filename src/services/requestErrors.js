// The callable SDK reports a failed connection as `internal`.
const CONNECTION_ERROR_CODES = new Set([
  'offline',
  'unavailable',
  'deadline-exceeded',
  'internal',
  'network-request-failed',
]);

/**
 * Converts a thrown error to the serialisable `{ code, message, details, isConnectionError }`.
 * `code` has no service prefix: `functions/not-found` becomes `not-found`.
 */
export function toRequestError(error) {
  const code =
    error.name === 'TimeoutError' ? 'deadline-exceeded' : String(error.code ?? 'unknown');
  const shortCode = code.split('/').at(-1);
  return {
    code: shortCode,
    message: error.message,
    details: error.details ?? null,
    isConnectionError: CONNECTION_ERROR_CODES.has(shortCode),
  };
}

export function createRequestError(code, message) {
  return Object.assign(new Error(message), { code });
}
