import * as fc from 'fast-check';

const FRAGMENTS = [
	...[
		"we can't",
		"it's",
		"I'd",
		'you know',
		'do',
		'um,',
		'uh huh',
		'follow-up',
		'licence',
		'the',
		'a',
		'and',
		'to',
		'at',
	],
	...['€15k', '1.500', '2,5%', '0', '21', '2027', '3:30', 'p.m.', 'May', '5th', 'Q3', '-', '€', '.', '🙂'],
	...[
		'zero',
		'oh',
		'one',
		'twenty',
		'hundred',
		'thousand',
		'million',
		'point',
		'half',
		'past',
		'euros',
		'cents',
	],
];

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

/** Generates sequences of the fragments that the normalization rules rewrite. */
export const businessTextArbitrary = fc
	.array(fc.constantFrom(...FRAGMENTS))
	.map((fragments) => fragments.join(' '));
