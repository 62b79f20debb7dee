const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';
const STATEMENT = 'window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)';

/**
 * Blanks the app in Android's app switcher, whose snapshot is taken before JavaScript can draw a cover.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withMainActivity(config, (activityConfig) => {
    const { contents } = activityConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity does not contain "${ANCHOR}"`);
    if (!contents.includes(STATEMENT)) {
      activityConfig.modResults.contents = contents.replace(ANCHOR, `${ANCHOR}\n    ${STATEMENT}`);
    }
    return activityConfig;
  });
