const fs = require('node:fs/promises');
const path = require('node:path');

const {
  CodeGenerator,
  withFinalizedMod,
  withMainActivity,
  withPlugins,
} = require('expo/config-plugins');

const INTENT_METHODS_KOTLIN = `  override fun onNewIntent(intent: android.content.Intent) {
    declareTextStreamAsFile(intent)
    super.onNewIntent(intent)
  }

  private fun declareTextStreamAsFile(intent: android.content.Intent) {
    if (intent.type == "text/plain" && intent.hasExtra(android.content.Intent.EXTRA_STREAM)) {
      intent.setDataAndType(intent.data, "application/octet-stream")
    }
  }`;

const DATA_ITEM_SWIFT = `    if provider.hasItemConformingToTypeIdentifier(UTType.data.identifier) {
      return await handleFile(provider, type: .file, utType: .data)
    }`;

function insertLines(src, options) {
  return CodeGenerator.mergeContents({ src, comment: '//', ...options }).contents;
}

/** From a `text/plain` intent expo-sharing reads only EXTRA_TEXT, and never EXTRA_STREAM. */
function withTextStreams(config) {
  return withMainActivity(config, (mod) => {
    const contents = insertLines(mod.modResults.contents, {
      newSrc: INTENT_METHODS_KOTLIN,
      tag: 'plico-text-stream-methods',
      anchor: /class MainActivity/,
      offset: 1,
    });
    mod.modResults.contents = insertLines(contents, {
      newSrc: '    declareTextStreamAsFile(intent)',
      tag: 'plico-text-stream-launch',
      anchor: /super\.onCreate\(/,
      offset: 0,
    });
    return mod;
  });
}

/** Without a file URL, the extension copies only a PDF or media, and reads XML as a string. */
function withDataItems(config) {
  return withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const sourcePath = path.join(
        mod.modRequest.platformProjectRoot,
        'expo-sharing-extension/ShareIntoViewController.swift',
      );
      const contents = insertLines(await fs.readFile(sourcePath, 'utf8'), {
        newSrc: DATA_ITEM_SWIFT,
        tag: 'plico-data-items',
        anchor: /hasItemConformingToTypeIdentifier\(UTType\.text\.identifier\)/,
        offset: 0,
      });
      await fs.writeFile(sourcePath, contents);
      return mod;
    },
  ]);
}

/** Makes expo-sharing deliver a shared file whatever type its sender declares. */
module.exports = function withSharedFileDelivery(config) {
  return withPlugins(config, [withTextStreams, withDataItems]);
};
