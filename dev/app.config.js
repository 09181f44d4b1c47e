import { buildExpoConfig } from '../app.config.js';
import { DEV_BUILD_VARIABLES } from './buildVariables.js';

// Prebuild resolves image paths from the working directory, so the native builds run as scripts of this workspace.
const config = buildExpoConfig({ variables: DEV_BUILD_VARIABLES, rootPath: '..' });

export default {
	...config,
	name: 'Sciolto Dev',
	slug: 'sciolto-dev',
	platforms: [...config.platforms, 'web'],
	ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
	android: { ...config.android, package: `${config.android.package}.dev` },
	web: { lang: 'it', favicon: config.icon },
};
