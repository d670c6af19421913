const fs = require('node:fs/promises');
const path = require('node:path');

const { withFinalizedMod } = require('expo/config-plugins');

/** expo-sharing labels its extension "expo-sharing-extension" and has no option for the name. */
module.exports = function withShareExtensionName(config) {
  return withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const { platformProjectRoot } = mod.modRequest;
      const plistPath = path.join(platformProjectRoot, 'expo-sharing-extension/Info.plist');
      const plist = await fs.readFile(plistPath, 'utf8');
      const displayNamePattern = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
      await fs.writeFile(plistPath, plist.replace(displayNamePattern, mod.name));
      return mod;
    },
  ]);
};
