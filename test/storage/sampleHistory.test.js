import { randomUUID } from 'node:crypto';
import { planSampleHistory } from '../../dev/sampleData/sampleHistory.js';
import { buildProfile } from '../support/recordBuilders.js';

describe('planSampleHistory', () => {
	it('gives a test login scored calls', () => {
		const nowMs = Date.parse('2027-06-01T09:00:00.000Z');

		const changes = planSampleHistory({ profile: buildProfile(), nowMs, createId: randomUUID });

		const { record } = changes.find(({ collection }) => collection === 'calls');
		expect(record).toMatchObject({ status: 'done', score: expect.any(Number) });
	});
});
