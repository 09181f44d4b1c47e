import { addRepairActivity, applyReview } from '../../../src/domain/repairs/repairSession.js';
import { buildRepairCard, buildRepairSession } from '../../support/recordBuilders.js';

const BEFORE_MIDNIGHT = new Date('2027-01-08T22:59:00.000Z');
const AFTER_MIDNIGHT = new Date('2027-01-08T23:01:00.000Z');
const ACTIVITY = { reviewCount: 1, reviewedCardIds: ['card-2'], durationMs: 9600, createId: () => 'new-id' };

describe('applyReview', () => {
	it('keeps a mistake that was merged into the card during the repair session', () => {
		const storedCard = buildRepairCard({ mistakeId: 'mistake-2', mistakeIds: ['mistake-1', 'mistake-2'] });

		const card = applyReview({
			cardBeforeReview: buildRepairCard(),
			storedCard,
			grade: 'good',
			now: BEFORE_MIDNIGHT,
		});

		expect(card).toMatchObject({ mistakeId: 'mistake-2', mistakeIds: ['mistake-1', 'mistake-2'] });
	});
});

describe('addSessionActivity', () => {
	const repairSession = buildRepairSession({ reviewCount: 5, reviewedCardIds: ['card-1'], durationSec: 120 });

	it('adds to the record of the same local day', () => {
		expect(addRepairActivity(repairSession, { ...ACTIVITY, now: BEFORE_MIDNIGHT })).toEqual({
			...repairSession,
			reviewCount: 6,
			reviewedCardIds: ['card-1', 'card-2'],
			durationSec: 130,
		});
	});

	it('starts a new record for a review on another local day', () => {
		expect(addRepairActivity(repairSession, { ...ACTIVITY, now: AFTER_MIDNIGHT })).toEqual({
			id: 'new-id',
			startedAt: '2027-01-08T23:01:00.000Z',
			localDate: '2027-01-09',
			reviewCount: 1,
			reviewedCardIds: ['card-2'],
			durationSec: 10,
		});
	});

	it('starts no record on another local day without a review', () => {
		expect(addRepairActivity(repairSession, { ...ACTIVITY, reviewCount: 0, now: AFTER_MIDNIGHT }).id).toBe(
			repairSession.id
		);
	});
});
