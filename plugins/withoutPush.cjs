const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications asks for push notifications, which this app never uses and a free Apple ID cannot sign. Plugins
 * change a file in reverse order, so this one is listed before it.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
