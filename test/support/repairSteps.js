import { screen } from '@testing-library/react-native';
import { normalizeText } from '../../src/domain/text/normalizer.js';
import { pressText, waitUntil } from './interactions.js';
import { buildMistake, buildRepairCard } from './recordBuilders.js';
import { renderSignedInApp } from './renderApp.js';

/** The fields that make a mistake a saved phrase with nothing but its English and its Italian. */
export const BARE_PHRASE_FIELDS = {
	callId: null,
	turnId: null,
	said: null,
	explanationIt: null,
	category: null,
	contextLine: null,
};

/** Returns `{ mistakes, repairCards }`, one of each per element of `overrides`: `[{ mistake?, card? }]`. */
export function buildRepairRecords(overrides = [{}]) {
	const mistakes = overrides.map(({ mistake }, index) =>
		buildMistake({ id: `mistake-${index}`, ...mistake })
	);
	const repairCards = mistakes.map(({ id, native }, index) =>
		buildRepairCard({
			id: `card-${index}`,
			mistakeId: id,
			normalizedNative: normalizeText(native),
			...overrides[index].card,
		})
	);
	return { mistakes, repairCards };
}

/** Takes the options of renderSignedInApp. By default one card is due. */
export async function openRepairs(options) {
	const services = await renderSignedInApp({ records: buildRepairRecords(), ...options });
	await pressText('Ripassi');
	return services;
}

export async function openRepairSession(options) {
	const services = await openRepairs(options);
	await pressText('Inizia il ripasso');
	return services;
}

export async function speakAnswer({ microphone }, text) {
	microphone.speakLine(text, { durationMs: 1000 });
	await pressText('Tocca e parla');
	await waitUntil(() => screen.queryByText('Avanti'));
}
