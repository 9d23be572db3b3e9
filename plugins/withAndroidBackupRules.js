const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// An `include` rule excludes everything else, such as the secure store and Mapbox's tile cache.
const INCLUDE_DATABASE = '<include domain="file" path="SQLite/" />';

const RULES = [
  {
    // Android 11 and earlier.
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_DATABASE}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_DATABASE}</cloud-backup>
  <device-transfer>${INCLUDE_DATABASE}</device-transfer>
</data-extraction-rules>`,
  },
];

function addManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, resourceName } of RULES) {
    application.$[attribute] = `@xml/${resourceName}`;
  }
  return config;
}

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const { resourceName, xml } of RULES) {
    await writeFile(path.join(directory, `${resourceName}.xml`), `${xml}\n`);
  }
  return config;
}

/** Puts the database, and nothing else, in Android's cloud backup and device transfer. */
module.exports = function withAndroidBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, addManifestAttributes), [
    'android',
    writeRuleFiles,
  ]);
};
