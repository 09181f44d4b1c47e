import { chromium } from 'playwright-core';
import which from 'which';
import { DOUBLE_TAP_INTERVAL_MS, LONG_PRESS_DURATION_MS } from '../../src/components/ui/doubleTap.js';
import { LOOPBACK_HOST } from '../emulatorConfig.js';
import { EXPO_URL } from '../scripts/expoServer.js';

const BUNDLE_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 45_000;

export const DEVICES = {
	regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 26 } },
	small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export function launchBrowser(extraArgs = []) {
	return chromium.launch({
		executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
		args: [
			'--disable-gpu',
			'--disable-quic',
			`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
			...extraArgs,
		],
	});
}

function collectConsoleProblems(page) {
	const consoleProblems = [];
	page.on('pageerror', (error) => consoleProblems.push(error.message));
	page.on('console', (message) => {
		if (['warning', 'error'].includes(message.type())) {
			consoleProblems.push(message.text());
		}
	});
	return consoleProblems;
}

function createDriver(page) {
	// Screens lower in the stack and inactive tabs stay in the document.
	const activeElements = page.locator(':visible:not([aria-hidden="true"] *)');
	const locateText = (text) =>
		page
			.getByText(text, { exact: true })
			.or(page.getByLabel(text, { exact: true }))
			.and(activeElements)
			.last();

	return {
		page,
		/** `text` is the visible text or the accessibility label, as a string or a regular expression. */
		async pressText(text) {
			await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
			await locateText(text).click();
			// A dialog's confirm button asks for a long press when it is at the position of the previous click.
			if (await locateText(/tieni premuto il pulsante/).isVisible()) {
				// The request makes the sheet taller, which moves the button for a moment.
				await page.waitForTimeout(LONG_PRESS_DURATION_MS);
				await locateText(text).click({ delay: 2 * LONG_PRESS_DURATION_MS });
			}
		},
		waitForText: (text) => locateText(text).waitFor(),
		scrollToText: (text) =>
			locateText(text).evaluate((element) => element.scrollIntoView({ block: 'start' })),
		fillField: (label, text) => page.getByRole('textbox', { name: label }).fill(text),
		logIn: (loginName, changes) =>
			page.evaluate((args) => globalThis.devControls.logIn(...args), [loginName, changes]),
		relaunchApp: () => page.evaluate(() => globalThis.devControls.relaunchApp()),
		advanceClock: (durationMs) =>
			page.evaluate((arg) => globalThis.devControls.advanceClock(arg), durationMs),
		/** Calls a method of a development service: `callService('network', 'setOnline', false)`. */
		callService: (serviceName, methodName, ...args) =>
			page.evaluate(
				(call) => globalThis.devControls.services[call.serviceName][call.methodName](...call.args),
				{ serviceName, methodName, args }
			),
	};
}

/** Opens the development entry point with empty storage and the fake microphone. */
export async function openApp(browser, { device = DEVICES.regular } = {}) {
	const page = await browser.newPage({
		viewport: device.viewport,
		deviceScaleFactor: 2,
		locale: 'it-IT',
		timezoneId: 'Europe/Rome',
	});
	page.setDefaultTimeout(ACTION_TIMEOUT_MS);
	const devtoolsSession = await page.context().newCDPSession(page);
	await devtoolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
	// Without a connection to Metro, editing a file does not reload the page in the middle of a run.
	await page.routeWebSocket(/./, () => {});

	const app = { ...createDriver(page), consoleProblems: collectConsoleProblems(page) };
	await page.goto(EXPO_URL, { timeout: BUNDLE_TIMEOUT_MS });
	if (!(await page.evaluate(() => 'devControls' in globalThis))) {
		throw new Error(`The app did not start. Console output:\n${app.consoleProblems.join('\n')}`);
	}
	await app.callService('microphone', 'setSource', 'fake');
	return app;
}
