import Constants from 'expo-constants';

/** Returns the settings that app.config.js embedded in the build. */
export function readAppConfig() {
	const { android, extra, version } = Constants.expoConfig;

	return { ...extra, packageName: android?.package, version };
}
