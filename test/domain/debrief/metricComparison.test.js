import { compareMetric } from '../../../src/domain/debrief/metricComparison.js';

describe('compareMetric', () => {
	it.each([
		{ previousWpm: 109, wpm: 110, trend: 'better' },
		{ previousWpm: 110, wpm: 150, trend: 'equal' },
		{ previousWpm: 150, wpm: 151, trend: 'worse' },
		{ previousWpm: 180, wpm: 160, trend: 'better' },
		{ previousWpm: 100, wpm: 90, trend: 'worse' },
	])('rates a change from $previousWpm to $wpm words per minute as $trend', ({ previousWpm, wpm, trend }) => {
		expect(compareMetric('wpm', wpm, previousWpm).trend).toBe(trend);
	});

	it('rates fewer hesitations as better', () => {
		expect(compareMetric('hesitations', 7, 11)).toEqual({ difference: -4, trend: 'better' });
	});

	it('rates a longer latency as worse', () => {
		expect(compareMetric('avgLatencyMs', 1950, 1949)).toEqual({ difference: 100, trend: 'worse' });
	});

	it('detects a change of 0.1 hesitations per minute', () => {
		expect(compareMetric('hesitationsPerMin', 2.1, 2.2).trend).toBe('better');
	});

	it.each([
		['wpm', 90.4, 89.6],
		['hesitationsPerMin', 2.04, 1.96],
		['avgLatencyMs', 1949, 1850],
	])('ignores a change of %s that is too small to be shown', (metricName, value, previousValue) => {
		expect(compareMetric(metricName, value, previousValue)).toEqual({ difference: 0, trend: 'equal' });
	});
});
