const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always adds the entitlement. Local notifications do not need it, and a free Apple account
// cannot sign an app that has it.
module.exports = function withoutPushEntitlement(config) {
	return withEntitlementsPlist(config, (entitlementsConfig) => {
		delete entitlementsConfig.modResults['aps-environment'];
		return entitlementsConfig;
	});
};
