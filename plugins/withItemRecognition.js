const {
  withEntitlementsPlist,
  withInfoPlist,
  withProjectBuildGradle,
} = require('expo/config-plugins');

const PRIVATE_CLOUD_ENTITLEMENT = 'com.apple.developer.private-cloud-compute';
/** Read by modules/item-recognizer/ios/ImageDescriber.swift. */
const PRIVATE_CLOUD_INFO_KEY = 'LidlessPrivateCloudComputeEnabled';

const STANDARD_LIBRARY_PIN = `
// ML Kit's genai-prompt requests a kotlin-stdlib whose metadata this Kotlin compiler cannot read.
subprojects {
  configurations.matching { it.name ==~ /.*(Compile|Runtime)Classpath/ }.configureEach {
    resolutionStrategy.force "org.jetbrains.kotlin:kotlin-stdlib:\${rootProject.ext.kotlinVersion}"
  }
}
`;

/** The app crashes when it uses the cloud model without the entitlement, so one flag sets both. */
function withPrivateCloudCompute(config, isEnabled) {
  const configWithFlag = withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults[PRIVATE_CLOUD_INFO_KEY] = isEnabled;
    return plistConfig;
  });
  return withEntitlementsPlist(configWithFlag, (plistConfig) => {
    if (isEnabled) plistConfig.modResults[PRIVATE_CLOUD_ENTITLEMENT] = true;
    else delete plistConfig.modResults[PRIVATE_CLOUD_ENTITLEMENT];
    return plistConfig;
  });
}

function withStandardLibraryPin(config) {
  return withProjectBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(STANDARD_LIBRARY_PIN)) {
      gradleConfig.modResults.contents += STANDARD_LIBRARY_PIN;
    }
    return gradleConfig;
  });
}

module.exports = function withItemRecognition(
  config,
  { isPrivateCloudComputeEnabled = false } = {},
) {
  return withStandardLibraryPin(withPrivateCloudCompute(config, isPrivateCloudComputeEnabled));
};
