import { getSuggestedCallType } from '../../../src/domain/scenario/suggestedCallType.js';
import { buildCall } from '../../support/recordBuilders.js';

const FOCUS_TYPES = ['negotiation', 'pitch'];

describe('getSuggestedCallType', () => {
	it('prefers a focus type that was never practised', () => {
		expect(getSuggestedCallType(FOCUS_TYPES, [buildCall({ callType: 'negotiation' })])).toBe('pitch');
	});

	it('returns the focus type whose latest call is oldest', () => {
		const calls = [
			buildCall({ callType: 'negotiation', startedAt: '2027-01-07T08:00:00.000Z' }),
			buildCall({ callType: 'negotiation', startedAt: '2027-01-01T08:00:00.000Z' }),
			buildCall({ callType: 'pitch', startedAt: '2027-01-05T08:00:00.000Z' }),
		];

		expect(getSuggestedCallType(FOCUS_TYPES, calls)).toBe('pitch');
	});

	it('ignores abandoned calls', () => {
		const calls = [buildCall({ callType: 'negotiation', status: 'abandoned' })];

		expect(getSuggestedCallType(FOCUS_TYPES, calls)).toBe('negotiation');
	});
});
