const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

// ML Kit has no switch for its usage reports. Without these components its events are dropped.
const TRANSPORT_CLASSES_BY_TAG = {
  service: [
    'backends.TransportBackendDiscovery',
    'scheduling.jobscheduling.JobInfoSchedulerService',
  ],
  receiver: ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
};

/** Tells the manifest merger to remove the components that upload ML Kit's usage reports. */
module.exports = function withoutMlKitTelemetry(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    for (const [tag, classNames] of Object.entries(TRANSPORT_CLASSES_BY_TAG)) {
      const names = classNames.map((className) => `${TRANSPORT_PACKAGE}.${className}`);
      application[tag] = [
        ...(application[tag] ?? []).filter((element) => !names.includes(element.$['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return manifestConfig;
  });
};
