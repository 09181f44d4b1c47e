import { getDifficulty } from '../../src/domain/debrief/difficulty.js';
import { getProfile, listDifficulties } from '../../src/domain/records/selectors.js';
import { saveProfile } from '../../src/services/profiles.js';
import { buildCall, buildProfile } from '../support/recordBuilders.js';
import { launchSignedInPhone } from './phoneHarness.js';

describe('changing the English level from B1 to C1', () => {
	it.each([
		['keeps a played call type at', 2, 'negotiation'],
		['moves an unplayed call type to', 5, 'pitch'],
	])('%s difficulty %i', async (description, expectedDifficulty, callType) => {
		const { services, recordStore } = await launchSignedInPhone({
			records: {
				profiles: [buildProfile({ level: 'B1' })],
				calls: [buildCall({ callType: 'negotiation', difficulty: 2 })],
			},
		});

		await saveProfile({ ...services, recordStore, changedFields: { level: 'C1' } });

		const difficulty = getDifficulty({
			difficulties: listDifficulties(recordStore),
			callType,
			profile: getProfile(recordStore),
		});
		expect(difficulty.level).toBe(expectedDifficulty);
	});
});
