const fs = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const ANDROID_EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('\n    ');

const ANDROID_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${ANDROID_EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
    ${ANDROID_EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// The documents directory holds the databases and the attachments. No Expo module sets this attribute,
// and the libraries that do are not part of Expo Go.
const IOS_STATEMENTS = `    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(documentsValues)`;

/** From Android 12 on, `allowBackup="false"` no longer stops a transfer to a new phone. */
function withAndroidRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

function withAndroidRulesFile(config) {
  async function writeRulesFile(modConfig) {
    const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await fs.mkdir(directory, { recursive: true });
    await fs.writeFile(path.join(directory, 'data_extraction_rules.xml'), ANDROID_RULES);
    return modConfig;
  }
  return withDangerousMod(config, ['android', writeRulesFile]);
}

function withIosExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: IOS_STATEMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });
}

/** Keeps reports, which hold health data, out of the backups of a user's private account. */
module.exports = function withBackupExclusion(config) {
  return withPlugins(config, [withAndroidRulesAttribute, withAndroidRulesFile, withIosExclusion]);
};
