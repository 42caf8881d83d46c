const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the push entitlement that expo-notifications adds; trip reminders are local. */
module.exports = function withLocalNotificationsOnly(expoConfig) {
  return withEntitlementsPlist(expoConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
};
