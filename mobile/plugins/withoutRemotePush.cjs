const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications asks for Apple's push entitlement, but Handrail shows only local notices.
// Plugins run last to first, so this one is listed first in app.json.
module.exports = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults["aps-environment"];
    return plist;
  });
