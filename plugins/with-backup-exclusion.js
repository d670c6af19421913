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

const RULES_RESOURCE_NAME = 'data_extraction_rules';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, allowBackup="false" no longer stops a device-to-device transfer.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// The attribute covers the whole tree: the sandbox, the staging directory and the Inbox.
const EXCLUDE_DOCUMENTS_SWIFT = `    var documentsURL = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(resourceValues)`;

function withRulesResource(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), DATA_EXTRACTION_RULES);
      return mod;
    },
  ]);
}

function withRulesReference(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return mod;
  });
}

function withExcludedDocuments(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      tag: 'plico-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
}

/** Keeps documents out of cloud backups and device transfers. */
module.exports = function withBackupExclusion(config) {
  return withPlugins(config, [withRulesResource, withRulesReference, withExcludedDocuments]);
};
