/** Refreshes the ID token unless its claim `name` is `value`. A token is cached for an hour. */
export async function refreshStaleToken(auth, name, value) {
  await auth.authStateReady();
  const { claims } = await auth.currentUser.getIdTokenResult();
  if (claims[name] !== value) await auth.currentUser.getIdToken(true);
}
