import { screen } from '@testing-library/react-native';
import { pressText, waitUntil } from './interactions.js';
import { buildMistake, buildRepairCard } from './recordBuilders.js';
import { renderSignedInApp } from './renderApp.js';

/** Returns `{ mistakes, repairCards }`, one of each per element of `overrides`: `[{ mistake?, card? }]`. */
export function buildRepairRecords(overrides = [{}]) {
	return {
		mistakes: overrides.map(({ mistake }, index) => buildMistake({ id: `mistake-${index}`, ...mistake })),
		repairCards: overrides.map(({ card }, index) =>
			buildRepairCard({ id: `card-${index}`, mistakeId: `mistake-${index}`, ...card })
		),
	};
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
