import { CALL_TYPE_IDS } from '../../../constants/callTypes.js';
import { CHUNK_ITEMS } from '../../../constants/drills/chunkItems.js';
import { QUICK_REPLY_ITEMS } from '../../../constants/drills/quickReplyItems.js';
import { getTileLabel, joinTiles } from '../../../src/domain/drills/chunks.js';
import { buildSave } from '../../../src/domain/records/changes.js';
import { buildProfile } from '../../../test/support/recordBuilders.js';

const BRITISH_VOICE = { id: 'serena', name: 'Serena', language: 'en-GB', quality: 'premium' };
const FULL_POOL_PROFILE_CHANGE = buildSave(
	'profiles',
	buildProfile({ level: 'C1', focusTypes: CALL_TYPE_IDS })
);
const KEYBOARD_HEIGHT_RATIO = 0.38;

// With a constant random number, a session has the first unused items of its pool in their original order.
async function openDrill(app, label, { loginName = 'newSubscriber', changes = [] } = {}) {
	await app.logIn(loginName, changes);
	await app.page.evaluate(() => {
		globalThis.devControls.services.random.createNumber = () => 0;
	});
	await app.pressText(label);
}

/** Returns a function that resolves with the text of the latest utterance. */
async function spyOnSpeech(app) {
	const utterances = await app.page.evaluateHandle(() => {
		const { speech } = globalThis.devControls.services;
		const { playUtterance } = speech;
		const requests = [];
		speech.playUtterance = (request) => {
			requests.push(request);
			return playUtterance(request);
		};
		return requests;
	});
	return () => utterances.evaluate((requests) => requests.at(-1).text);
}

function findLongestItem(items, getText) {
	return items.reduce((longest, item) => (getText(item).length > getText(longest).length ? item : longest));
}

/** Returns the changes that make `item` the first of the next session. */
function planNextItem(mode, item) {
	return [
		FULL_POOL_PROFILE_CHANGE,
		buildSave('drillPools', { id: mode, usedItemIds: [], missedItemIds: [item.id] }),
	];
}

function listCalqueTiles({ tiles, calques }) {
	return tiles.map((tile) => calques[tile]?.[0] ?? tile);
}

async function addTiles(app, tiles) {
	for (const tile of tiles) {
		await app.pressText(`Aggiungi: ${getTileLabel(tile)}`);
	}
}

async function speakAnswer(app, text) {
	await app.callService('microphone', 'speakLine', text);
	await app.pressText('Tocca e parla');
}

/** A browser has no keyboard and no keyboard event, so this reduces the viewport and scrolls to the field. */
async function captureAboveKeyboard(app, screenshotId) {
	const viewport = app.page.viewportSize();
	await app.page.setViewportSize({
		...viewport,
		height: Math.round(viewport.height * (1 - KEYBOARD_HEIGHT_RATIO)),
	});
	await app.page.locator(':focus').scrollIntoViewIfNeeded();
	await app.captureScreenshot(screenshotId);
	await app.page.setViewportSize(viewport);
}

export async function captureQuickReply(app) {
	await openDrill(app, 'Risposta lampo');
	await app.captureScreenshot('quick-reply-intro');

	await app.pressText('Inizia');
	await app.captureScreenshot('quick-reply-prompt', { delayMs: 300 });
	await app.waitForText('Rispondi subito');
	await app.captureScreenshot('quick-reply', { delayMs: 1500 });
	await app.waitForText('Nessuna risposta');
	await app.captureScreenshot('quick-reply-timeout');

	await app.callService('microphone', 'speakLine', 'Yes, I can hear you very well, thank you.');
	await app.pressText('Avanti');
	await app.waitForText('Alex ti ascolta');
	await app.captureScreenshot('quick-reply-speaking');
	await app.waitForText('Risposta pertinente');
	await app.captureScreenshot('quick-reply-result');

	for (let itemIndex = 2; itemIndex < 10; itemIndex += 1) {
		await app.pressText('Avanti');
		await app.pressText('Salta');
	}
	await app.pressText('Avanti');
	await app.captureScreenshot('quick-reply-summary');
}

export async function captureQuickReplyVerdicts(app) {
	const item = QUICK_REPLY_ITEMS.find(({ id }) => id === 'lead-time-end-of-march');
	await openDrill(app, 'Risposta lampo', { changes: planNextItem('quickReply', item) });
	await app.callService('microphone', 'speakLine', 'I must control with production.');
	await app.pressText('Inizia');
	await app.waitForText('Una cosa da correggere');
	await app.captureScreenshot('quick-reply-correction');

	await app.callService('microphone', 'speakLine', 'Non lo so, mi dispiace.');
	await app.pressText('Rispondi di nuovo');
	await app.waitForText('Non è una risposta');
	await app.captureScreenshot('quick-reply-irrelevant');

	await app.callService('transport', 'setFault', 'evaluateAnswer', { delayMs: 10_000 });
	await app.callService('microphone', 'speakLine', 'Fine, thanks. And you?');
	await app.pressText('Avanti');
	await app.waitForText('Controlliamo senso e inglese');
	await app.captureScreenshot('quick-reply-evaluating');
}

export async function captureQuickReplyFaults(app) {
	await openDrill(app, 'Risposta lampo', { loginName: 'nonSubscriber' });
	await app.callService('microphone', 'failNextStart');
	await app.pressText('Inizia');
	await app.waitForText('Il microfono non risponde');
	await app.captureScreenshot('quick-reply-microphone-failed');

	await app.pressText('Riprova');
	await app.callService('appState', 'setState', 'background');
	await app.callService('appState', 'setState', 'active');
	await app.captureScreenshot('quick-reply-paused');

	await app.callService('microphone', 'speakLine', 'Fine, thanks. And you?');
	await app.pressText('Riprendi');
	await app.waitForText('In tempo');
	await app.captureScreenshot('quick-reply-self-check');

	await app.page.evaluate(() => {
		globalThis.devControls.services.speech.playUtterance = () => Promise.reject(new Error('Injected fault'));
	});
	await app.pressText('Sì');
	await app.captureScreenshot('quick-reply-voice-failed');
}

export async function captureChunkMachine(app) {
	const [firstChunk, secondChunk] = CHUNK_ITEMS;
	await openDrill(app, 'Frasi pronte');
	await app.captureScreenshot('chunk-empty');

	await addTiles(app, firstChunk.tiles.slice(0, -1));
	await app.captureScreenshot('chunk-build');

	await addTiles(app, firstChunk.tiles.slice(-1));
	await app.pressText('Controlla');
	await app.captureScreenshot('chunk-speak');

	await speakAnswer(app, joinTiles(listCalqueTiles(firstChunk)));
	await app.captureScreenshot('chunk-speaking', { delayMs: 500 });
	await app.waitForText('Non ancora');
	await app.captureScreenshot('chunk-result-wrong');

	await app.pressText('Dilla di nuovo');
	await speakAnswer(app, joinTiles(firstChunk.tiles));
	await app.waitForText('Ben detto');
	await app.captureScreenshot('chunk-result');

	await app.pressText('Avanti');
	await addTiles(app, listCalqueTiles(secondChunk));
	await app.pressText('Controlla');
	await app.captureScreenshot('chunk-build-wrong');

	await app.callService('microphone', 'failNextStart');
	await app.pressText('Tocca e parla');
	await app.captureScreenshot('chunk-microphone-failed');

	await app.callService('network', 'setOnline', false);
	await speakAnswer(app, joinTiles(secondChunk.tiles));
	await app.waitForText('Com’è andata?');
	await app.captureScreenshot('chunk-self-check');
}

export async function captureChunkSummary(app) {
	await openDrill(app, 'Frasi pronte', { changes: [FULL_POOL_PROFILE_CHANGE] });
	for (const chunk of CHUNK_ITEMS.slice(0, 10)) {
		await addTiles(app, chunk.tiles);
		await app.pressText('Controlla');
		await app.pressText('Continua senza microfono');
		await app.pressText('Sì');
	}
	await app.captureScreenshot('chunk-summary');
}

export async function captureLongestItems(app) {
	const reply = findLongestItem(QUICK_REPLY_ITEMS, (item) => item.prompt);
	await openDrill(app, 'Risposta lampo', { changes: planNextItem('quickReply', reply) });
	await app.pressText('Inizia');
	await app.pressText('Mostra il testo');
	await app.captureScreenshot('quick-reply-long');

	const chunk = findLongestItem(CHUNK_ITEMS, (item) => item.meaningIt + joinTiles(item.tiles));
	await openDrill(app, 'Frasi pronte', { changes: planNextItem('chunk', chunk) });
	await addTiles(app, chunk.tiles.slice(0, -1));
	await app.captureScreenshot('chunk-build-long');
}

export async function captureEarGym(app) {
	const getSpokenText = await spyOnSpeech(app);

	async function pickSpokenOptions(itemCount) {
		for (let index = 0; index < itemCount; index += 1) {
			await app.pressText('Avanti');
			await app.waitForText('Che cosa hai sentito?');
			await app.pressText(await getSpokenText());
		}
	}

	async function typeNextAnswer(editText = (text) => text) {
		await app.pressText('Avanti');
		await app.waitForText('Scrivi quello che senti');
		await app.fillField('La frase, in inglese', editText(await getSpokenText()));
	}

	await openDrill(app, 'Palestra d’ascolto');
	await app.captureScreenshot('ear-choice');

	await app.pressText('We need thirty licences.');
	await app.captureScreenshot('ear-wrong');

	await pickSpokenOptions(2);
	await app.captureScreenshot('ear-correct');

	await typeNextAnswer((text) => text.replace('teen', 'ty'));
	await app.captureScreenshot('ear-typed');
	await captureAboveKeyboard(app, 'ear-typed-keyboard');
	await app.pressText('Controlla');

	for (let roundIndex = 0; roundIndex < 2; roundIndex += 1) {
		await pickSpokenOptions(2);
		await typeNextAnswer();
		await app.pressText('Controlla');
	}
	await app.pressText('Avanti');
	await app.captureScreenshot('drill-summary');
}

export async function captureEarGymVoices(app) {
	await app.callService('speech', 'setVoices', []);
	await openDrill(app, 'Palestra d’ascolto');
	await app.captureScreenshot('ear-no-voice');

	await app.callService('speech', 'setVoices', [BRITISH_VOICE]);
	await app.callService('appState', 'setState', 'active');
	await app.captureScreenshot('ear-one-accent');
}
