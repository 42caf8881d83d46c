import { createUser } from '../backend/users.js';
import { createTranslator } from './createTranslator.js';
import { createNetworkControls } from './networkControls.js';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const LOCALES = { en: 'en-GB', fr: 'fr-FR' };
const BUNDLER_SOCKET_PATTERN = /\/(hot|message)$/;
const ACTION_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 120_000;

function collectConsoleErrors(page) {
  const messages = [];
  const allowedPatterns = [];
  page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') messages.push(`${message.text()} (${message.location().url})`);
  });
  return {
    allowConsoleError: (pattern) => allowedPatterns.push(pattern),
    listConsoleErrors: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}

/** A string matches a whole label or text, and a RegExp a part of one. */
function createPageActions(page) {
  // Inactive tabs and the lower screens of a stack stay mounted, before the screen on top.
  const selectTopmost = (locator) => locator.filter({ visible: true }).last();
  const findByRole = (role, name) => selectTopmost(page.getByRole(role, { name, exact: true }));
  const findByText = (text) => selectTopmost(page.getByText(text, { exact: true }));
  const findByLabel = (label) => selectTopmost(page.getByLabel(label, { exact: true }));
  return {
    findByRole,
    findByText,
    findByLabel,
    pressButton: (name) => findByRole('button', name).click(),
    pressText: (text) => findByText(text).click(),
    openTab: (name) => selectTopmost(page.getByRole('tab', { name })).click(),
    fillField: (label, value) => findByRole('textbox', label).fill(value),
    waitForText: (text) => findByText(text).waitFor(),
    scrollToText: (text) => findByText(text).evaluate((element) => element.scrollIntoView()),
    async scrollBy(distance) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, (height * 2) / 3);
      await page.mouse.wheel(0, distance);
    },
    moveTo: (fix) => page.evaluate((next) => window.embellieServices.location.moveTo(next), fix),
  };
}

/** Returns a driver of the preview at `url`, in a new browser profile. Call `open` to load it. */
export async function createPreview(browser, options) {
  const { url, portOffset = 0, language = 'en' } = options;
  const { viewport = PHONE_VIEWPORT, deviceScaleFactor = 1 } = options;
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor,
    locale: LOCALES[language],
    timezoneId: 'Europe/Paris',
    colorScheme: 'dark',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // A static preview has no bundler to connect to, and a hot reload would disturb a scene.
  await context.routeWebSocket(BUNDLER_SOCKET_PATTERN, () => {});
  const page = await context.newPage();
  const t = await createTranslator(language);
  const consoleErrors = collectConsoleErrors(page);
  const actions = createPageActions(page);

  /** Loads or restarts the app. Takes `position`, `location` (a permission status) and `link`. */
  async function open({ position, ...parameters } = {}) {
    const query = new URLSearchParams({ portOffset, ...parameters });
    if (position) query.set('position', `${position.lat},${position.lon}`);
    await page.goto(`${url}/?${query}`, { timeout: LOAD_TIMEOUT_MS });
    await page.locator('#root [role]').first().waitFor({ state: 'attached' });
  }

  /** Signs in through Profile, by default to a new verified account, and returns the account. */
  async function signIn(account) {
    const user = account ?? (await createUser({ displayName: 'Demo 1' }));
    await actions.openTab(t('account.profile'));
    await actions.pressButton(t('account.signIn'));
    await actions.fillField(t('account.email'), user.email);
    await actions.fillField(t('account.password'), user.password);
    await actions.pressButton(t('account.signIn'));
    await actions.findByRole('button', t('account.signOut')).waitFor();
    return user;
  }

  return {
    page,
    language,
    t,
    open,
    signIn,
    close: () => context.close(),
    ...actions,
    ...consoleErrors,
    ...createNetworkControls(page, consoleErrors.allowConsoleError),
  };
}
