import { getSuggestedCall, getSuggestedCallType } from '../../../src/domain/scenario/suggestedCall.js';
import { buildCallHistory } from '../../support/callHistories.js';
import { buildCall, buildProfile } from '../../support/recordBuilders.js';

const FOCUS_TYPES = ['negotiation', 'pitch'];
const EARLIER_RESULT = { daysAgo: 2, missedCheckIds: ['defendValue'] };

function getSkillAfter(lastResult) {
	const callRecords = buildCallHistory([{ daysAgo: 1, ...lastResult }, EARLIER_RESULT]);
	return getSuggestedCall({ profile: buildProfile(), callRecords, difficulties: [] }).skill;
}

describe('getSuggestedCallType', () => {
	it('prefers a focus type that was never practised', () => {
		expect(getSuggestedCallType(FOCUS_TYPES, [buildCall({ callType: 'negotiation' })])).toBe('pitch');
	});

	it('returns the focus type whose latest call is oldest', () => {
		const callRecords = [
			buildCall({ callType: 'negotiation', startedAt: '2027-01-07T08:00:00.000Z' }),
			buildCall({ callType: 'negotiation', startedAt: '2027-01-01T08:00:00.000Z' }),
			buildCall({ callType: 'pitch', startedAt: '2027-01-05T08:00:00.000Z' }),
		];

		expect(getSuggestedCallType(FOCUS_TYPES, callRecords)).toBe('pitch');
	});

	it.each(['abandoned', 'failed'])('ignores a call of 30 s with status %s', (status) => {
		const callRecords = [buildCall({ callType: 'negotiation', status, durationSec: 30 })];

		expect(getSuggestedCallType(FOCUS_TYPES, callRecords)).toBe('negotiation');
	});
});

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
