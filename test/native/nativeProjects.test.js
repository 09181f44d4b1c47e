// Generates both native projects in a temporary directory. It needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEV_BUILD_VARIABLES } from '../../dev/buildVariables.js';

const INPUT_PATHS = ['app.config.js', 'assets', 'package.json', 'plugins'];

let projectDirectory;

beforeAll(() => {
	projectDirectory = mkdtempSync(path.join(tmpdir(), 'sciolto-prebuild-'));
	for (const inputPath of INPUT_PATHS) {
		cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
	}
	symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
	execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
		cwd: projectDirectory,
		env: { ...process.env, ...DEV_BUILD_VARIABLES, CI: '1', EXPO_OFFLINE: '1' },
		stdio: 'pipe',
	});
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readGeneratedFile(filePath) {
	return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

describe('The iOS project', () => {
	it('declares a scene delegate', () => {
		expect(readGeneratedFile('ios/Sciolto/Info.plist')).toContain('<key>UISceneDelegateClassName</key>');
	});

	it('creates no window in the app delegate', () => {
		expect(readGeneratedFile('ios/Sciolto/AppDelegate.swift')).not.toContain('UIWindow(');
	});

	it('lets view controllers set the status bar style', () => {
		expect(readGeneratedFile('ios/Sciolto/Info.plist')).toMatch(
			/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/
		);
	});

	it('has a usage description for the microphone only', () => {
		expect(readGeneratedFile('ios/Sciolto/Info.plist').match(/\w+UsageDescription/g)).toEqual([
			'NSMicrophoneUsageDescription',
		]);
	});

	it('has no push entitlement', () => {
		expect(readGeneratedFile('ios/Sciolto/Sciolto.entitlements')).not.toContain('aps-environment');
	});

	it('declares error reports in the privacy manifest', () => {
		expect(readGeneratedFile('ios/Sciolto/PrivacyInfo.xcprivacy')).toContain(
			'NSPrivacyCollectedDataTypeCrashData'
		);
	});
});

describe('The Android project', () => {
	it.each(['fontScale', 'density', 'locale', 'uiMode'])(
		'keeps the activity when %s changes',
		(configChange) => {
			const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');

			const [, configChanges] = manifest.match(/android:configChanges="(.+?)"/);
			expect(configChanges.split('|')).toContain(configChange);
		}
	);

	it('raises the size limit of AsyncStorage', () => {
		expect(readGeneratedFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
	});
});
