const resolveWithWorklets = require('react-native-worklets/jest/resolver.js');

/**
 * Selects the build of Firestore that uses WebChannel, as the phone does. The Node build uses gRPC,
 * whose Listen stream the emulator corrupts when two of its threads write to it at once.
 */
module.exports = function resolveScreenModule(request, options) {
  const conditions =
    request === '@firebase/firestore' ? ['browser', 'require'] : options.conditions;
  return resolveWithWorklets(request, { ...options, conditions });
};
