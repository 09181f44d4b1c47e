import { buildExpoConfig } from '../app.config.js';
import { DEV_BUILD_VARIABLES } from './buildVariables.js';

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
