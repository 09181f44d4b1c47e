import * as fc from 'fast-check';
import { hasAiConsent } from '../../src/domain/account/profile.js';
import { listRehearsals } from '../../src/domain/records/selectors.js';
import { saveProfile } from '../../src/services/profiles.js';
import { deleteRehearsal, saveRehearsal } from '../../src/services/rehearsals.js';
import { setPhraseSaved } from '../../src/services/repairs.js';
import { buildProfile } from '../support/recordBuilders.js';
import { buildRehearsal } from '../support/rehearsalBuilder.js';
import {
	launchSignedInPhone,
	loseNextUploadResponse,
	recoverOnSecondPhone,
	relaunchPhone,
} from './phoneHarness.js';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 60 };
const REQUEST_DELAY_MS = 100;
// Several rounds of the 60 s upload delay.
const IDLE_DURATION_MS = 300_000;
const PHRASES = ['i agree', 'that works', 'sounds good'];

/** Each receives a phone and the `history` of what the user did on both. */
const ACTIONS = {
	// More records than one upload batch holds.
	async createRehearsals({ recordStore }, { createdIds }) {
		for (let index = 0; index < 16; index += 1) {
			createdIds.push(`rehearsal-${createdIds.length}`);
			await saveRehearsal({ recordStore, rehearsal: buildRehearsal({ id: createdIds.at(-1) }) });
		}
	},
	async editRehearsal({ recordStore, services }) {
		for (const rehearsal of listRehearsals(recordStore).slice(0, 1)) {
			const counterpart = `Buyer ${services.clock.now()}`;
			await saveRehearsal({ recordStore, rehearsal: { ...rehearsal, counterpart } });
		}
	},
	async deleteRehearsal({ recordStore }, { deletedIds }) {
		for (const { id } of listRehearsals(recordStore).slice(0, 1)) {
			deletedIds.push(id);
			await deleteRehearsal({ recordStore, rehearsalId: id });
		}
	},
	savePhrase({ recordStore, services }, { savedPhrases }) {
		savedPhrases.push(PHRASES[savedPhrases.length % PHRASES.length]);
		const phrase = { native: savedPhrases.at(-1), intentIt: 'Di’ che va bene' };
		return setPhraseSaved({ ...services, recordStore, phrase, isSaved: true });
	},
	changeSpeechRate: ({ recordStore, services }) =>
		saveProfile({ ...services, recordStore, changedFields: { speechRate: 1.1 } }),
	withdrawConsent({ recordStore, services }, history) {
		history.hasWithdrawnConsent = true;
		return saveProfile({ ...services, recordStore, changedFields: { aiConsentVersion: null } });
	},
	enterBackground: ({ services }) => services.appState.setState('background'),
	enterForeground: ({ services }) => services.appState.setState('active'),
	disconnectNetwork: ({ services }) => services.network.setOnline(false),
	connectNetwork: ({ services }) => services.network.setOnline(true),
	loseNextUploadResponse,
	relaunchApp: async (phone) => Object.assign(phone, await relaunchPhone(phone)),
};

const stepsArbitrary = fc.array(
	fc.record({
		phoneIndex: fc.constantFrom(0, 1),
		actionName: fc.constantFrom(...Object.keys(ACTIONS)),
		delayMs: fc.constantFrom(0, 150, 650, 1250, 61_000),
	}),
	{ maxLength: 40, size: 'max' }
);

async function readSortedRecords({ recordStore }) {
	const { records } = await recordStore.readAllRecords();
	Object.values(records).forEach((list) => list.sort((first, second) => first.id.localeCompare(second.id)));
	return records;
}

/** Runs `steps`, then opens each phone twice with a working network. */
async function runSteps(steps) {
	const firstPhone = await launchSignedInPhone({ records: { profiles: [buildProfile()] } });
	await firstPhone.sync.flushSyncQueue();
	const phones = [firstPhone, await recoverOnSecondPhone(firstPhone)];
	const history = { createdIds: [], deletedIds: [], savedPhrases: [], hasWithdrawnConsent: false };
	for (const methodName of ['readRevision', 'listDocuments', 'commitChanges']) {
		phones.forEach(({ services }) => services.backup.setFault(methodName, { delayMs: REQUEST_DELAY_MS }));
	}

	for (const { phoneIndex, actionName, delayMs } of steps) {
		await ACTIONS[actionName](phones[phoneIndex], history);
		await jest.advanceTimersByTimeAsync(delayMs);
	}
	for (const phone of [...phones, ...phones]) {
		ACTIONS.connectNetwork(phone);
		ACTIONS.enterForeground(phone);
		await jest.advanceTimersByTimeAsync(IDLE_DURATION_MS);
	}
	const [records, otherRecords] = await Promise.all(phones.map(readSortedRecords));
	return { ...history, records, otherRecords };
}

function assertProperty(assertOutcome) {
	return fc.assert(
		fc.asyncProperty(stepsArbitrary, async (steps) => assertOutcome(await runSteps(steps))),
		PROPERTY_OPTIONS
	);
}

describe('two phones, after any interleaving of changes, outages and relaunches,', () => {
	it('hold the same records', () =>
		assertProperty(({ records, otherRecords }) => {
			expect(records).toEqual(otherRecords);
		}));

	it('hold every record that neither deleted', () =>
		assertProperty(({ records, createdIds, deletedIds }) => {
			const expectedIds = createdIds.filter((id) => !deletedIds.includes(id));

			expect(records.rehearsals.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
		}));

	it('hold one card for each saved phrase', () =>
		assertProperty(({ records, savedPhrases }) => {
			const cardPhrases = records.repairCards.map((card) => card.normalizedNative);

			expect(cardPhrases.sort()).toEqual([...new Set(savedPhrases)].sort());
		}));

	it('have the AI consent unless either withdrew it', () =>
		assertProperty(({ records, hasWithdrawnConsent }) => {
			expect(records.profiles.map(hasAiConsent)).toEqual([!hasWithdrawnConsent]);
		}));
});
