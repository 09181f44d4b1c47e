const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default on Android is 6 MB, which a few hundred transcripts would fill.
const DATABASE_SIZE_MB = '200';

module.exports = function withAsyncStorageSize(config) {
	return withGradleProperties(config, (gradleConfig) => {
		AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradleConfig.modResults,
			'AsyncStorage_db_size_in_MB',
			DATABASE_SIZE_MB
		);
		return gradleConfig;
	});
};
