const { cpSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Without this entry, the camera's barcode decoder has nowhere to send its usage reports for Google. */
const USAGE_REPORTS = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * Gives the Android app the rules in ./android: TLS only, under the system's or the site's
 * authorities, and nothing in backups or device-to-device transfers.
 */
module.exports = function withSiteSecurity(config) {
  const withRuleFiles = withDangerousMod(config, [
    'android',
    (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app', 'src');
      cpSync(path.join(__dirname, 'android'), sources, { recursive: true });
      return mod;
    },
  ]);
  return withAndroidManifest(withRuleFiles, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== USAGE_REPORTS),
      { $: { 'android:name': USAGE_REPORTS, 'tools:node': 'remove' } },
    ];
    Object.assign(application.$, {
      'android:networkSecurityConfig': '@xml/network_security_config',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': 'false',
    });
    return mod;
  });
};
