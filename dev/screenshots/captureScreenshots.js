// Runs the flows in flows/ and writes screenshots/<variant>/<id>.png. Every export of a flow file is one flow.
// Options, each repeatable: --variant light, --area call (a file name), --flow capturePausedCall (an export name).
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEVICE_KEYS, serializeValue } from '../../src/services/storage/storedFormat.js';
import { ensureExpoServer } from '../scripts/expoServer.js';
import { DEVICES, launchBrowser, openApp } from './browserApp.js';

const OUTPUT_DIRECTORY = 'screenshots';
const FLOW_DIRECTORY = new URL('flows/', import.meta.url);
const ANIMATION_DELAY_MS = 750;

// A phone shows no focus outline.
const SCREENSHOT_STYLE = '* { outline: none !important }';

const COMPACT_DEVICE = { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = {
	light: { themeName: 'light', device: DEVICES.regular },
	dark: { themeName: 'dark', device: DEVICES.regular },
	dimmed: { themeName: 'dimmed', device: DEVICES.regular },
	small: { themeName: 'light', device: DEVICES.small, hasLongText: true },
	compact: { themeName: 'light', device: COMPACT_DEVICE },
	largeText: { themeName: 'light', device: DEVICES.regular, fontScale: 2 },
};
const DEFAULT_VARIANT_NAMES = ['light', 'dark', 'dimmed', 'small'];

const { values: options } = parseArgs({
	options: {
		variant: { type: 'string', multiple: true, default: DEFAULT_VARIANT_NAMES },
		area: {
			type: 'string',
			multiple: true,
			default: readdirSync(FLOW_DIRECTORY).map((fileName) => path.parse(fileName).name),
		},
		flow: { type: 'string', multiple: true },
	},
});

async function loadFlows() {
	const flowModules = await Promise.all(
		options.area.map((area) => import(new URL(`${area}.js`, FLOW_DIRECTORY)))
	);
	return flowModules.flatMap(Object.values).filter((flow) => options.flow?.includes(flow.name) ?? true);
}

async function runFlow(browser, flow, variantName) {
	const { themeName, device, fontScale, hasLongText = false } = VARIANTS[variantName];
	const app = await openApp(browser, { device });

	async function captureScreenshot(id, { delayMs = ANIMATION_DELAY_MS } = {}) {
		await app.page.waitForTimeout(delayMs);
		await app.page.screenshot({
			path: path.join(OUTPUT_DIRECTORY, variantName, `${id}.png`),
			style: SCREENSHOT_STYLE,
		});
		console.log(`${variantName}/${id}`);
	}

	try {
		await app.page.evaluate(() => globalThis.devControls.hideTools());
		if (fontScale) {
			await app.page.evaluate((scale) => globalThis.devControls.simulateFontScale(scale), fontScale);
		}
		await app.callService('storage', 'setItem', DEVICE_KEYS.theme, serializeValue(themeName));
		await app.relaunchApp();
		await flow({ ...app, captureScreenshot, hasLongText });
	} catch (error) {
		console.error(`${flow.name} failed in variant ${variantName}: ${error.message}`);
		await captureScreenshot(`failed-${flow.name}`);
		process.exitCode = 1;
	} finally {
		new Set(app.consoleProblems).forEach((problem) =>
			console.warn(`Console output in ${flow.name}: ${problem}`)
		);
		await app.page.close();
	}
}

async function runFlows(browser, flows, variantName) {
	for (const flow of flows) {
		await runFlow(browser, flow, variantName);
	}
}

const flows = await loadFlows();
const stopExpoServer = await ensureExpoServer();
const browser = await launchBrowser();
try {
	await Promise.all(options.variant.map((variantName) => runFlows(browser, flows, variantName)));
} finally {
	await browser.close();
	await stopExpoServer();
}
