export default {
	workspaces: {
		'.': {
			entry: ['app.config.js', 'benchmarks/*.js', 'plugins/*.cjs'],
			// The plugin would evaluate app.config.js, which needs the release's environment variables.
			expo: false,
		},
		dev: {
			entry: ['*.config.{js,cjs}', 'functions/index.js', 'screenshots/{captureScreenshots,flows/*}.js'],
		},
		functions: {},
	},
};
