import { onSnapshot } from 'firebase/firestore';

/**
 * Calls `onChange` with each snapshot of `source` that the server has confirmed, since the SDK
 * answers from an empty cache while offline. Returns a function that stops the listener.
 */
export function watchServer({ errorReporter }, source, onChange) {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => !snapshot.metadata.fromCache && onChange(snapshot),
    // A sign-out or the loss of a role ends a listener with `permission-denied`.
    (error) => error.code !== 'permission-denied' && errorReporter.report(error),
  );
}
