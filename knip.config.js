export default {
	workspaces: {
		'.': {
			entry: ['app.config.js', 'plugins/*.cjs'],
			// The plugin would evaluate app.config.js, which needs the release's environment variables.
			expo: false,
			// expo-audio needs expo-asset, and the browser preview needs the other two.
			ignoreDependencies: ['expo-asset', 'react-dom', 'react-native-web'],
		},
		dev: { entry: ['*.config.{js,cjs}', 'functions/index.js', 'screenshots/flows/*.js'] },
		functions: {},
	},
};
