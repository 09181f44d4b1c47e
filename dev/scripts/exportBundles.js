// Exports the production entry point for iOS and Android, and fails if a bundle contains development code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEV_BUILD_VARIABLES } from '../buildVariables.js';
import { runProcess } from './processes.js';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|benchmarks|functions)\//;

function readBundleSources(platform) {
	const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
	const sourceMapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
	return JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8')).sources;
}

function checkBundle(platform) {
	const sources = readBundleSources(platform);
	if (!sources.includes('/App.js')) {
		throw new Error(`The ${platform} source map has no /App.js, so its paths cannot be checked`);
	}
	const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
	if (developmentSources.length > 0) {
		throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
	}
	console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

const exitCode = await runProcess(
	'expo',
	[
		'export',
		...PLATFORMS.flatMap((platform) => ['--platform', platform]),
		'--output-dir',
		OUTPUT_DIRECTORY,
		'--source-maps',
	],
	{ env: DEV_BUILD_VARIABLES }
);
if (exitCode !== 0) {
	process.exit(exitCode);
}
PLATFORMS.forEach(checkBundle);
