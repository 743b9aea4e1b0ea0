const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE_DECLARATION = '  override fun onCreate(savedInstanceState: Bundle?) {';

function createKotlinSource(privacyUrl) {
  return `  private fun redirectHealthPrivacyIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${privacyUrl}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthPrivacyIntent(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE_DECLARATION}
    redirectHealthPrivacyIntent(intent)`;
}

/**
 * Health Connect's privacy policy link starts MainActivity with an action but no URL, which React
 * Native ignores. This plugin rewrites that intent to the deep link of the privacy page.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withHealthPrivacyLink(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes('redirectHealthPrivacyIntent')) return modConfig;
    if (!contents.includes(ON_CREATE_DECLARATION)) {
      throw new Error(`MainActivity does not contain "${ON_CREATE_DECLARATION.trim()}"`);
    }
    modConfig.modResults.contents = contents.replace(
      ON_CREATE_DECLARATION,
      createKotlinSource(`${config.scheme}://privacy`),
    );
    return modConfig;
  });
};
