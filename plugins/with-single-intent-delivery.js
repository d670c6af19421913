const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const RESET_INTENT_KOTLIN = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN).setComponent(componentName)
    }`;

/**
 * Android replays an activity's first intent when it recreates the activity, which would import
 * the same file again. JavaScript cannot tell a replay from a new intent.
 */
module.exports = function withSingleIntentDelivery(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: RESET_INTENT_KOTLIN,
      tag: 'plico-single-intent-delivery',
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
};
