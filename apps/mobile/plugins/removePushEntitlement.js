const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the push entitlement, which local notifications do not need and
 * a free Apple account cannot sign. List this plugin before it: their changes apply in reverse order.
 */
module.exports = function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
