// The users' time zone. It has daylight-saving changes, which UTC would hide.
process.env.TZ = 'Europe/Rome';
process.env.METADATA_SERVER_DETECTION = 'none';
// Workers inherit this. Without it each one accumulates up to 3 GB of garbage, and releasing that takes longer
// than the 500 ms after which Jest kills a worker and reports a leak.
process.env.NODE_OPTIONS = `--max-old-space-size=1024 ${process.env.NODE_OPTIONS ?? ''}`;

const ESM_ONLY_PACKAGES = ['jose', 'n2words', 'diff', '@dicebear'];
const REACT_NATIVE_PACKAGES = [
	'@?react-native',
	'@react-navigation',
	'@?expo',
	'@?firebase',
	'standard-navigation',
];
// Reading a global is slow in Jest's sandbox, and the audio and rendering code reads these in its inner loops.
const INJECTED_GLOBALS = ['Array', 'Math', 'Object'];

function buildNodeProject(displayName, directories) {
	return {
		displayName,
		testEnvironment: 'node',
		testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
		sandboxInjectedGlobals: INJECTED_GLOBALS,
		transform: {
			'\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }],
		},
		transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
	};
}

function buildPlatformProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['<rootDir>/test/(services|screens|acceptance)/**/*.test.js'],
		setupFilesAfterEnv: ['<rootDir>/test/support/setUpPlatform.js'],
		sandboxInjectedGlobals: INJECTED_GLOBALS,
		transform: { '\\.mjs$': 'babel-jest' },
		transformIgnorePatterns: [
			`/node_modules/(?!${[...REACT_NATIVE_PACKAGES, ...ESM_ONLY_PACKAGES].join('|')})`,
			'/node_modules/@react-native/babel-preset/',
		],
	};
}

export default {
	// The default leaves one core idle, which halves the speed on two cores.
	maxWorkers: '100%',
	testTimeout: 120_000,
	projects: [
		buildNodeProject('node', ['domain', 'utils', 'storage', 'functions', 'native']),
		buildNodeProject('emulators', ['emulators', 'e2e']),
		buildPlatformProject('ios'),
		buildPlatformProject('android'),
	],
};
