const { TestEnvironment } = require('jest-environment-node');

/** Resolves the Node builds of the Firebase SDK, which can reach the emulators from Jest. */
module.exports = class ScreenEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require'];
};
