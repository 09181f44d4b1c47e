import { getSuggestedCall } from '../../../src/domain/progress/suggestedCall.js';
import { buildCallHistory } from '../../support/callHistories.js';
import { buildProfile } from '../../support/recordBuilders.js';

const EARLIER_RESULT = { daysAgo: 2, missedCheckIds: ['defendValue'] };

function getSkillAfter(lastResult) {
	const calls = buildCallHistory([{ daysAgo: 1, ...lastResult }, EARLIER_RESULT]);
	return getSuggestedCall({ profile: buildProfile(), calls, difficulties: [] }).skill;
}

describe('getSuggestedCall', () => {
	it('takes the skill from the first check missed in the last call of the type', () => {
		expect(getSkillAfter({ missedCheckIds: ['tradeConcession', 'nextStep'] })).toBe('concedi solo in cambio');
	});

	it('has no skill when the last call of the type passed every check', () => {
		expect(getSkillAfter({ missedCheckIds: [] })).toBeNull();
	});

	it.each([{ missedCheckIds: null }, { callType: 'pitch', missedCheckIds: ['nextStep'] }])(
		'skips a call with %j',
		(callFields) => {
			expect(getSkillAfter(callFields)).toBe('difendi il valore');
		}
	);
});
