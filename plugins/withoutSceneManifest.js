const { withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the manifest that withCloudKit left in ios/ on an earlier prebuild, which
 * expo-build-properties would reject as the app's own. Both then write it again.
 */
module.exports = function withoutSceneManifest(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.UIApplicationSceneManifest;
    return modConfig;
  });
};
