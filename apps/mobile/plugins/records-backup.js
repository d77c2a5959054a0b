const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Android backs up only what its rules include, so downloads and tokens stay out. This is AsyncStorage's database.
const RECORDS = '<include domain="database" path="RKStorage"/>';

/** Android 11 and earlier read the first, and later versions the second. */
const RULES = [
  {
    attribute: 'fullBackupContent',
    name: 'records_backup',
    xml: `<full-backup-content>${RECORDS}</full-backup-content>`,
  },
  {
    attribute: 'dataExtractionRules',
    name: 'records_extraction',
    xml: `<data-extraction-rules><cloud-backup>${RECORDS}</cloud-backup><device-transfer>${RECORDS}</device-transfer></data-extraction-rules>`,
  },
];

function writeRules(project) {
  const folder = join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const { name, xml } of RULES) writeFileSync(join(folder, `${name}.xml`), `${xml}\n`);
  return project;
}

function nameRules(manifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
  for (const { attribute, name } of RULES) application.$[`android:${attribute}`] = `@xml/${name}`;
  return manifest;
}

module.exports = (config) => withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
