const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Android destroys the activity on a change that it does not declare, and expo-speech then shuts its engine
// down until the process restarts. A change of language also changes layoutDirection.
const CONFIG_CHANGES = ['density', 'fontScale', 'fontWeightAdjustment', 'layoutDirection', 'locale'];

module.exports = function withHandledConfigChanges(config) {
	return withAndroidManifest(config, (manifestConfig) => {
		const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
		const templateChanges = attributes['android:configChanges'].split('|');
		attributes['android:configChanges'] = [...new Set([...templateChanges, ...CONFIG_CHANGES])].join('|');
		return manifestConfig;
	});
};
