const { withInfoPlist } = require("expo/config-plugins");

// Expo applies expo-dev-client's plugin wherever it can find the package, which in this workspace
// includes the release. That plugin asks for the local network, to look for Metro.
module.exports = (config) =>
  withInfoPlist(config, (plist) => {
    delete plist.modResults.NSLocalNetworkUsageDescription;
    delete plist.modResults.NSBonjourServices;
    return plist;
  });
