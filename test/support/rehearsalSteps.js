import { fillField, pressText } from './interactions.js';
import { buildRehearsal, GOAL, SITUATION } from './rehearsalBuilder.js';
import { renderSignedInApp } from './renderApp.js';

export const GOAL_LABEL = 'Che cosa vuoi ottenere?';
export const FEARED_OBJECTION_LABEL = 'Che cosa temi di sentirti dire?';
export const MISSING_PHRASE_LABEL = 'Che cosa avresti voluto saper dire?';

/** `options` goes to renderSignedInApp. */
export function renderHomeWithRehearsal(overrides, options) {
	return renderSignedInApp({
		...options,
		records: { rehearsals: [buildRehearsal(overrides)], ...options?.records },
	});
}

export async function openRehearsalPage(overrides, options) {
	const services = await renderHomeWithRehearsal(overrides, options);
	await pressText(/^La call vera è/);
	return services;
}

/** Goes from Home to the second step of the form, for a negotiation on Thursday 14 January. */
export async function describeRealCall() {
	await pressText('Hai una call vera in arrivo?');
	await pressText('gio 14');
	fillField('Di che cosa parlerete?', SITUATION);
	fillField(GOAL_LABEL, GOAL);
	await pressText('Avanti');
}
