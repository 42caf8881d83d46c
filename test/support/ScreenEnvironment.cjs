const { TestEnvironment } = require('jest-environment-node');

/** Returns a function that restores the previous time zone. */
function setProcessTimeZone(timeZone) {
  const previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = timeZone;
  return () => setProcessTimeZone(previousTimeZone);
}

/** Resolves the Node builds of the Firebase SDK, which can reach the emulators from Jest. */
module.exports = class ScreenEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require'];
  timers = [];

  async setup() {
    await super.setup();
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
