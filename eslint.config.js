import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const PRODUCTION_PATHS = ['App.js', 'index.js', 'constants', 'src', 'modules'];
const UI_PATHS = ['src/components', 'src/context', 'src/hooks'];
const SCREEN_PATHS = ['src/screens', 'src/navigation'];

// Each zone forbids files under `target` to import files under `from`.
const IMPORT_ZONES = [
	{ target: PRODUCTION_PATHS, from: ['dev', 'test', 'benchmarks', 'functions'] },
	{ target: 'functions', from: ['dev', 'test', 'benchmarks', ...PRODUCTION_PATHS] },
	{ target: UI_PATHS, from: SCREEN_PATHS },
	{ target: [...SCREEN_PATHS, ...UI_PATHS], from: 'src/domain/records/collections.js' },
	{ target: 'src/context', from: ['src/hooks'] },
	{ target: 'src/services', from: [...SCREEN_PATHS, ...UI_PATHS] },
	{ target: 'src/domain', from: [...SCREEN_PATHS, ...UI_PATHS, 'src/services', 'src/config', 'src/styles'] },
];

// Node and Chromium have these built-ins, so neither the tests nor the preview would fail without this rule.
const BUILT_INS_MISSING_ON_HERMES = [
	{ property: 'toSorted' },
	{ object: 'Object', property: 'groupBy' },
	{ object: 'Map', property: 'groupBy' },
	{ object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

export default defineConfig([
	globalIgnores(['dist', 'screenshots', '**/.expo', 'ios', 'android', 'dev/ios', 'dev/android']),
	expoConfig,
	{
		rules: {
			curly: 'error',
			eqeqeq: 'error',
			'no-nested-ternary': 'error',
			'no-unused-vars': ['error', { ignoreRestSiblings: true }],
			'prefer-const': 'error',
			'import/order': [
				'error',
				{
					groups: [['builtin', 'external'], 'parent', 'sibling'],
					alphabetize: { order: 'asc', caseInsensitive: true },
				},
			],
			'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
			// The plugin's resolver ignores the `exports` field. Knip reports unresolved imports.
			'import/no-unresolved': 'off',
			'no-restricted-syntax': [
				'error',
				{
					selector: 'ImportDeclaration[source.value=/^\\.(?!.*\\.(js|json|png)$)/]',
					message: 'A relative import needs its file extension.',
				},
			],
		},
	},
	{
		files: ['App.js', 'index.js', 'src/**'],
		rules: {
			'no-console': 'error',
			'no-restricted-globals': ['error', '__DEV__', 'Buffer'],
			'no-restricted-properties': ['error', ...BUILT_INS_MISSING_ON_HERMES],
		},
	},
	{
		files: ['src/domain/**'],
		rules: {
			'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo|firebase)' }] }],
			'no-restricted-properties': [
				'error',
				...BUILT_INS_MISSING_ON_HERMES,
				{ object: 'Date', property: 'now', message: 'Receive the time as an argument.' },
				{ object: 'Math', property: 'random', message: 'Receive random numbers as an argument.' },
			],
		},
	},
	{
		files: ['*.config.{js,cjs}', '{benchmarks,dev,functions,plugins,test}/**'],
		languageOptions: { globals: globals.node },
	},
	// Only the native bundle of firebase/auth exports getReactNativePersistence, which the ignored files import.
	{ ignores: ['index.js', 'dev/emulatorFirebase.js'], rules: { 'import/named': 'error' } },
	{ files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
