import { getReplayScenario } from '../../src/services/scenarios.js';
import { createRecordStore } from '../../src/services/storage/recordStore.js';
import { createInMemoryStorage } from '../fakes/inMemoryStorage.js';
import { buildSaves } from '../support/accountSetup.js';
import { buildCall, buildDifficulty, buildProfile, buildScenario } from '../support/recordBuilders.js';
import { buildRehearsal } from '../support/rehearsalBuilder.js';

async function createRecordStoreWith(records) {
	const recordStore = createRecordStore({ storage: createInMemoryStorage(), uid: 'user-1' });
	await recordStore.loadLaunchRecords();
	await recordStore.applyChanges(buildSaves({ profiles: [buildProfile()], ...records }));
	return recordStore;
}

describe('getReplayScenario', () => {
	it('plays a scenario at the current difficulty', async () => {
		const recordStore = await createRecordStoreWith({ difficulties: [buildDifficulty({ level: 4 })] });

		expect(getReplayScenario(recordStore, buildScenario({ difficulty: 3 })).difficulty).toBe(4);
	});

	it('drops the objections that a lower difficulty does not have', async () => {
		const recordStore = await createRecordStoreWith({ difficulties: [buildDifficulty({ level: 3 })] });
		const scenario = buildScenario({ difficulty: 4, hiddenObjections: ['First.', 'Second.'] });

		expect(getReplayScenario(recordStore, scenario).hiddenObjections).toEqual(['First.']);
	});

	it('gives the next attempt for the scenario of a rehearsal', async () => {
		const rehearsal = buildRehearsal({ toughness: 'demanding' });
		const recordStore = await createRecordStoreWith({ rehearsals: [rehearsal], calls: [buildCall()] });

		expect(getReplayScenario(recordStore, rehearsal.scenario)).toMatchObject({
			difficulty: 5,
			hiddenObjections: ['Your competitor is cheaper.', 'Delivery is too slow.'],
		});
	});
});
