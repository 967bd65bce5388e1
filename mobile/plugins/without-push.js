// eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo loads its plugins as CommonJS.
const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always asks for Apple's push entitlement, which local notifications do not need. */
module.exports = (config) =>
    withEntitlementsPlist(config, (entitlements) => {
        delete entitlements.modResults['aps-environment'];
        return entitlements;
    });
