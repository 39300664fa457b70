const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A scanner that types counts as a keyboard with arrow keys. Unless the activity says that it copes
 * with those coming and going, Android restarts it, and loses what was typed, whenever one connects.
 */
module.exports = function withWedgeScanners(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const changes = new Set([...activity['android:configChanges'].split('|'), 'navigation']);
    activity['android:configChanges'] = [...changes].join('|');
    return mod;
  });
};
