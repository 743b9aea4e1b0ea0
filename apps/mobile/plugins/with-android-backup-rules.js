const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_DIRECTORY = path.join(__dirname, 'android-backup-rules');

/**
 * Allows device-to-device transfer of the database, photos and flags, and no cloud backup. The
 * sync key is in shared preferences, which the rules never include.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidBackupRules(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res',
      );
      await cp(RESOURCE_DIRECTORY, outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
};
