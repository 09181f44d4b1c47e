import { getContrastAccuracies, summarizePeriod } from '../../../src/domain/progress/totals.js';
import {
	buildCall,
	buildDrillSession,
	buildMetrics,
	buildRepairSession,
} from '../../support/recordBuilders.js';

const WEEK = { endDate: '2027-01-08', dayCount: 7 };

function listScoredCalls(callRecords) {
	return summarizePeriod({ callRecords, repairSessions: [], drillSessions: [] }, WEEK).scoredCalls;
}

describe('summarizePeriod', () => {
	it('sums the minutes and the reviews of the period only', () => {
		const activityRecords = {
			callRecords: [buildCall({ durationSec: 250 }), buildCall({ localDate: '2027-01-01' })],
			repairSessions: [
				buildRepairSession({ durationSec: 110, reviewCount: 5 }),
				buildRepairSession({ localDate: '2027-01-01' }),
			],
			drillSessions: [buildDrillSession({ localDate: '2027-01-02', durationSec: 180 })],
		};

		expect(summarizePeriod(activityRecords, WEEK)).toMatchObject({ practiceMinutes: 9, reviewCount: 5 });
	});

	it.each(['live', 'processing', 'failed', 'abandoned'])('scores no call with status %s', (status) => {
		expect(listScoredCalls([buildCall({ status })])).toEqual([]);
	});

	it.each([
		{ wordCount: 19, callCount: 0 },
		{ wordCount: 20, callCount: 1 },
	])('has $callCount scored calls for a call of $wordCount words', ({ wordCount, callCount }) => {
		expect(listScoredCalls([buildCall({ metrics: buildMetrics({ wordCount }) })])).toHaveLength(callCount);
	});
});

describe('getContrastAccuracies', () => {
	it('sums each contrast over the sessions, highest accuracy first', () => {
		const drillSessions = [
			{ vowel: { itemCount: 2, correctCount: 0 }, teenTy: { itemCount: 4, correctCount: 3 } },
			{ vowel: { itemCount: 1, correctCount: 1 } },
		].map((contrastResults) => buildDrillSession({ contrastResults }));

		expect(getContrastAccuracies(drillSessions, WEEK)).toEqual([
			{ contrastId: 'teenTy', percent: 75 },
			{ contrastId: 'vowel', percent: 33 },
		]);
	});

	it('omits a contrast with 2 answers in the period', () => {
		const contrastResults = { vowel: { itemCount: 2, correctCount: 2 } };
		const drillSessions = ['2027-01-01', '2027-01-08'].map((localDate) =>
			buildDrillSession({ localDate, contrastResults })
		);

		expect(getContrastAccuracies(drillSessions, WEEK)).toEqual([]);
	});
});
