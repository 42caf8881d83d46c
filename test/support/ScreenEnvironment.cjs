const { TestEnvironment } = require('jest-environment-node');
const { JSDOM, VirtualConsole } = require('jsdom');

// The default console prints each failed request, which tests of an outage cause on purpose.
const { window } = new JSDOM('', { url: 'http://127.0.0.1', virtualConsole: new VirtualConsole() });

/** Returns a function that restores the previous time zone. */
function setProcessTimeZone(timeZone) {
  const previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = timeZone;
  return () => setProcessTimeZone(previousTimeZone);
}

/** The Firestore emulator closes WebChannel connections without notice, so none may be reused. */
function fetchOnNewConnection(resource, options) {
  const request = new Request(resource, options);
  request.headers.set('Connection', 'close');
  return fetch(request);
}

/** Lets the Firebase client and Admin SDKs reach the emulators from a React Native test. */
module.exports = class ScreenEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require'];
  timers = [];

  async setup() {
    await super.setup();
    this.global.fetch = fetchOnNewConnection;
    // Firestore sends transactions and counts with it.
    this.global.XMLHttpRequest = window.XMLHttpRequest;
    // A test has only a copy of `process.env`, where setting TZ has no effect.
    this.global.setProcessTimeZone = setProcessTimeZone;
    this.global.setTimeout = (...timerArguments) => {
      this.timers.push(setTimeout(...timerArguments));
      return this.timers.at(-1);
    };
  }

  /** The query cache leaves expiry timers of up to an hour, which would keep Jest from exiting. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
