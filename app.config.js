const BUNDLE_ID = 'it.sciolto.app';
const BRAND_COLOR = '#0A5FE8';

const REQUIRED_VARIABLE_NAMES = [
	'SCIOLTO_FIREBASE_API_KEY',
	'SCIOLTO_FIREBASE_PROJECT_ID',
	'SCIOLTO_AI_PROVIDER_NAMES',
	'SCIOLTO_TERMS_URL',
	'SCIOLTO_PRIVACY_URL',
];

// The union of the reasons in the dependencies' PrivacyInfo.xcprivacy files.
const ACCESSED_API_REASONS = {
	UserDefaults: ['CA92.1'],
	FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
	SystemBootTime: ['35F9.1'],
	DiskSpace: ['E174.1', '85F4.1'],
};
const COLLECTED_DATA_TYPES = [
	'AudioData',
	'OtherUserContent',
	'UserID',
	'PurchaseHistory',
	'ProductInteraction',
	'CrashData',
	'OtherDiagnosticData',
];

const PRIVACY_MANIFEST = {
	NSPrivacyTracking: false,
	NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
		NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
		NSPrivacyAccessedAPITypeReasons: reasons,
	})),
	NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
		NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
		// Apple counts data that is stored under a user id as linked, even without a name.
		NSPrivacyCollectedDataTypeLinked: true,
		NSPrivacyCollectedDataTypeTracking: false,
		NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
	})),
};

export function buildExpoConfig({ variables, rootPath }) {
	const missingNames = REQUIRED_VARIABLE_NAMES.filter((name) => !variables[name]);
	if (missingNames.length > 0) {
		throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See docs/deployment.md.`);
	}

	return {
		name: 'Sciolto',
		slug: 'sciolto',
		version: '1.1.0',
		platforms: ['ios', 'android'],
		orientation: 'portrait',
		userInterfaceStyle: 'automatic',
		icon: `${rootPath}/assets/icon.png`,
		ios: {
			bundleIdentifier: BUNDLE_ID,
			config: { usesNonExemptEncryption: false },
			infoPlist: {
				CFBundleDevelopmentRegion: 'it',
				// Lets the native stack set the status bar's style.
				UIViewControllerBasedStatusBarAppearance: true,
				// A debug build loads its bundle over HTTP from the local network.
				NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
			},
			privacyManifests: PRIVACY_MANIFEST,
		},
		android: {
			package: BUNDLE_ID,
			// A system backup would restore the records without the account key, which is in the keystore.
			allowBackup: false,
			adaptiveIcon: {
				foregroundImage: `${rootPath}/assets/adaptive-icon.png`,
				monochromeImage: `${rootPath}/assets/adaptive-icon.png`,
				backgroundColor: BRAND_COLOR,
			},
			// The project template and the libraries declare these for features that the app does not use.
			blockedPermissions: [
				'android.permission.READ_EXTERNAL_STORAGE',
				'android.permission.WRITE_EXTERNAL_STORAGE',
				'android.permission.SYSTEM_ALERT_WINDOW',
				'android.permission.ACCESS_WIFI_STATE',
				'android.permission.USE_BIOMETRIC',
				'android.permission.USE_FINGERPRINT',
			],
		},
		plugins: [
			// Plugins modify a file in reverse order, so this one must precede expo-notifications.
			`${rootPath}/plugins/withoutPushEntitlement.cjs`,
			[
				'expo-audio',
				{
					microphonePermission:
						'Sciolto usa il microfono per ascoltare le tue risposte durante le call e gli esercizi.',
					enableBackgroundPlayback: false,
				},
			],
			// A build made with Xcode 27 exits at launch without the UIScene life cycle.
			['expo-build-properties', { ios: { enableSceneSupport: true } }],
			['expo-notifications', { icon: `${rootPath}/assets/notification-icon.png`, color: BRAND_COLOR }],
			['expo-secure-store', { faceIDPermission: false }],
			[
				'expo-splash-screen',
				{ image: `${rootPath}/assets/splash-icon.png`, imageWidth: 120, backgroundColor: '#070C1C' },
			],
			`${rootPath}/plugins/withAsyncStorageSize.cjs`,
			`${rootPath}/plugins/withHandledConfigChanges.cjs`,
		],
		extra: {
			firebaseOptions: {
				apiKey: variables.SCIOLTO_FIREBASE_API_KEY,
				projectId: variables.SCIOLTO_FIREBASE_PROJECT_ID,
			},
			aiProviderNames: variables.SCIOLTO_AI_PROVIDER_NAMES.split(',').map((name) => name.trim()),
			termsUrl: variables.SCIOLTO_TERMS_URL,
			privacyUrl: variables.SCIOLTO_PRIVACY_URL,
			supportUrl: variables.SCIOLTO_SUPPORT_URL || undefined,
			productIds: { monthly: 'sciolto_monthly', annual: 'sciolto_annual' },
		},
	};
}

export default function getProductionConfig() {
	return buildExpoConfig({ variables: process.env, rootPath: '.' });
}
