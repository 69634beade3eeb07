const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');
const cloneDeep = require('lodash/cloneDeep');
const union = require('lodash/union');

/** Defined in modules/ios-app-target/AppSceneDelegate.swift. */
const SCENE_DELEGATE_CLASS_NAME = 'AppSceneDelegate';

/** Copies the manifest, because expo-build-properties assigns a constant of its own. */
function replaceSceneDelegate(manifest) {
  if (!manifest) {
    throw new Error(
      'UIApplicationSceneManifest is missing: list withCloudKit before expo-build-properties, and set ios.enableSceneSupport',
    );
  }
  const copy = cloneDeep(manifest);
  for (const scene of copy.UISceneConfigurations.UIWindowSceneSessionRoleApplication) {
    scene.UISceneDelegateClassName = SCENE_DELEGATE_CLASS_NAME;
  }
  return copy;
}

function withCloudKitEntitlements(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, {
      // Xcode replaces this with 'production' when it exports for distribution.
      'aps-environment': 'development',
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${config.ios.bundleIdentifier}`],
      // From iOS 26, the name of a share's owner is nil without this.
      'com.apple.developer.icloud-extended-share-access': ['InProcessShareOwnerParticipantInfo'],
      'com.apple.developer.icloud-services': ['CloudKit'],
    });
    return modConfig;
  });
}

function withCloudKitInfoPlist(config) {
  return withInfoPlist(config, (modConfig) => {
    const plist = modConfig.modResults;
    plist.CKSharingSupported = true;
    plist.UIBackgroundModes = union(plist.UIBackgroundModes, ['remote-notification']);
    plist.UIApplicationSceneManifest = replaceSceneDelegate(plist.UIApplicationSceneManifest);
    return modConfig;
  });
}

/** Enables the iCloud container, its silent pushes and the delivery of invitations. */
module.exports = function withCloudKit(config) {
  return withCloudKitInfoPlist(withCloudKitEntitlements(config));
};
