import { buildSave } from '../../../src/domain/records/changes.js';
import { addDays, getLocalDate } from '../../../src/domain/time/localDate.js';
import { buildCall, buildMistake, buildRepairCard } from '../../../test/support/recordBuilders.js';

const MISTAKE_FIELDS = [
	{},
	{
		said: 'Actually we are hiring.',
		native: 'We’re currently hiring.',
		intentIt: 'Attualmente stiamo assumendo.',
		explanationIt: '«Actually» significa «in realtà». «Attualmente» si dice «currently».',
		category: 'vocabulary',
		contextLine: 'Is your team big enough for this project?',
	},
	{
		said: 'I am agree with you.',
		native: 'I agree with you.',
		intentIt: 'Sono d’accordo con te.',
		explanationIt: '«Agree» è già un verbo: non serve «am».',
		contextLine: 'I think we should start with a pilot.',
	},
	{
		said: 'Can you explain me that?',
		native: 'Can you explain that to me?',
		intentIt: 'Me lo puoi spiegare?',
		explanationIt: 'Dopo «explain» viene la cosa spiegata. La persona va in fondo, con «to».',
		contextLine: 'Our approval process has changed this year.',
	},
];

const LONG_MISTAKE_FIELDS = {
	said: 'Actually we work with forty international companies since more than five years.',
	native: 'We have been working with forty international companies for more than five years.',
	intentIt: 'Lavoriamo con quaranta aziende internazionali da più di cinque anni.',
	explanationIt:
		'Per un’azione che dura ancora serve have been con la forma in -ing, e una durata vuole for, non since.',
	contextLine:
		'I’ll be honest with you: we have never heard of your company. Who else do you work with, and how long have you been doing this?',
};

/** Resolves with the mistakes in review order. The first card is due in `dueInDays`, and each other a day later. */
async function openRepairs(app, { dueInDays }) {
	const mistakes = MISTAKE_FIELDS.map((fields, index) =>
		buildMistake({
			id: `mistake-${index}`,
			...fields,
			...(app.hasLongText && index < 2 && LONG_MISTAKE_FIELDS),
		})
	);
	const changes = mistakes.flatMap((mistake, index) => {
		const dueAt = addDays(getLocalDate(Date.now()), dueInDays + index);
		const card = buildRepairCard({
			id: `card-${index}`,
			mistakeId: mistake.id,
			dueAt,
			repetitions: 2,
			intervalDays: 3,
		});
		return [buildSave('mistakes', mistake), buildSave('repairCards', card)];
	});
	await app.logIn('newSubscriber', [buildSave('calls', buildCall()), ...changes]);
	await app.pressText('Ripassi');
	return mistakes;
}

async function speakAnswer(app, text) {
	await app.callService('microphone', 'speakLine', text);
	await app.pressText('Tocca e parla');
	await app.waitForText('Avanti');
}

export async function captureRepairsTab(app) {
	await app.logIn('newSubscriber');
	await app.pressText('Ripassi');
	await app.captureScreenshot('repairs-empty');

	await app.logIn('subscriber');
	await app.pressText('Ripassi');
	await app.captureScreenshot('repairs-due');

	await app.fillField('Cerca tra le tue frasi', 'settiman');
	await app.captureScreenshot('repairs-search');

	await app.fillField('Cerca tra le tue frasi', 'fattura');
	await app.captureScreenshot('repairs-search-empty');
}

export async function captureCarryOver(app) {
	const dueAt = getLocalDate(Date.now());
	const cards = Array.from({ length: 20 }, (_, index) => buildRepairCard({ id: `card-${index}`, dueAt }));
	await app.logIn('subscriber', [
		buildSave('mistakes', buildMistake()),
		...cards.map((card) => buildSave('repairCards', card)),
	]);
	await app.pressText('Ripassi');
	await app.captureScreenshot('repairs-carry-over');
}

export async function capturePhraseSheet(app) {
	await openRepairs(app, { dueInDays: 2 });
	await app.captureScreenshot('repairs-none-due');

	await app.pressText('I agree with you.');
	await app.captureScreenshot('repairs-phrase');

	await app.pressText('Elimina la frase');
	await app.captureScreenshot('repairs-delete-confirm');

	await app.pressText('Annulla');
	await app.pressText('Sospendi');
	await app.pressText('Chiudi');
	await app.captureScreenshot('repairs-suspended');
}

export async function captureRepairSession(app) {
	const mistakes = await openRepairs(app, { dueInDays: -5 });
	await app.pressText('Inizia il ripasso');
	await app.waitForText(`Ascolta: ${mistakes[0].contextLine}`);
	await app.captureScreenshot('repair-prompt');

	await app.callService('microphone', 'failNextStart');
	await app.pressText('Tocca e parla');
	await app.captureScreenshot('repair-microphone-failed');

	await app.callService('transport', 'setFault', 'transcribe', { delayMs: 3000 });
	await app.callService('microphone', 'speakLine', mistakes[0].native, { durationMs: 20_000 });
	await app.pressText('Tocca e parla');
	await app.waitForText('Tocca quando hai finito');
	await app.captureScreenshot('repair-speaking');

	await app.pressText('Tocca quando hai finito');
	await app.captureScreenshot('repair-transcribing');

	await app.waitForText('Esatto');
	await app.captureScreenshot('repair-good');

	await app.callService('transport', 'setFault', 'transcribe', null);
	await app.pressText('Avanti');
	await speakAnswer(app, mistakes[1].said);
	await app.captureScreenshot('repair-again');

	await app.pressText('Avanti');
	await app.callService('network', 'setOnline', false);
	await speakAnswer(app, mistakes[2].native);
	await app.captureScreenshot('repair-offline');

	await app.pressText('Bene');
	await app.pressText('Avanti');
	await app.pressText('Non me lo ricordo');
	await app.captureScreenshot('repair-skipped');

	await app.pressText('Avanti');
	await app.captureScreenshot('repair-summary');

	await app.pressText('Allena le frasi da rivedere');
	await speakAnswer(app, mistakes[1].native);
	await app.captureScreenshot('repair-practice-offline');

	await app.callService('network', 'setOnline', true);
	await app.pressText('Da rifare');
	await app.pressText('Dilla di nuovo');
	await speakAnswer(app, mistakes[1].native.replace(/\.$/, ' now.'));
	await app.captureScreenshot('repair-practice');
}

export async function captureAlternative(app) {
	await openRepairs(app, { dueInDays: -5 });
	await app.pressText('Inizia il ripasso');
	for (const label of ['Non me lo ricordo', 'Avanti', 'Non me lo ricordo', 'Avanti']) {
		await app.pressText(label);
	}
	await app.callService('transport', 'setFault', 'evaluateAnswer', { delayMs: 4000 });
	await speakAnswer(app, 'I completely agree.');
	await app.captureScreenshot('repair-evaluating');

	await app.waitForText('Giusto anche così');
	await app.captureScreenshot('repair-alternative');

	await app.pressText('Cambia voto');
	await app.pressText('Difficile');
	await app.captureScreenshot('repair-override');

	await app.pressText('Avanti');
	await app.callService('transport', 'setFault', 'evaluateAnswer', { code: 'unavailable' });
	await speakAnswer(app, 'Could you tell us more about it?');
	await app.captureScreenshot('repair-evaluation-failed');
}
