import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

/**
 * Loads firestore.rules into a project of the calling test file's own, emptied before each test.
 * Call it once at the top of the file.
 */
export function setUpRulesEnvironment() {
  let environment;

  beforeAll(async () => {
    // The SDK logs a warning for each write that the rules deny.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8') },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    /** Returns a client signed in as `uid` with the token `claims`, or signed out for null. */
    getClient: (uid, claims) =>
      (uid
        ? environment.authenticatedContext(uid, claims)
        : environment.unauthenticatedContext()
      ).firestore(),

    /** Writes a document as the server would. */
    seedDocument: (path, data) =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(context.firestore(), path), data),
      ),
  };
}
