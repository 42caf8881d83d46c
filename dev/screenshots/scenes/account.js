export const scenes = {
  async signedOut(preview) {
    const { t, capture, fillField, pressButton } = preview;
    await preview.open();
    await preview.openTab(t('account.profile'));
    await capture('profile-signed-out');
    await pressButton(t('account.signIn'));
    await fillField(t('account.email'), 'demo@example.com');
    await fillField(t('account.password'), 'wrong-password');
    preview.allowConsoleError(/400/);
    await pressButton(t('account.signIn'));
    await capture('sign-in-refused');
    await pressButton(t('account.forgotPassword'));
    await capture('password-reset');
    await pressButton(t('account.reset.send'));
    await capture('password-reset-sent');
    await pressButton(t('account.reset.backToSignIn'));
    await pressButton(t('account.switchToSignUp'));
    await pressButton(t('account.createAccount'));
    await capture('sign-up-invalid');
  },

  async signedIn(preview) {
    await preview.open();
    await preview.signIn();
    await preview.capture('profile');
    await preview.pressButton(preview.t('about.title'));
    await preview.capture('about');
  },
};
