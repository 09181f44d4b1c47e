import { CALL_TYPE_IDS } from '../../callTypes.js';

export const DATE_ITEMS = [
	{
		id: 'date-meeting',
		minLevel: 'A2',
		callTypes: CALL_TYPE_IDS,
		templates: ['The meeting is on ___.', 'The demo is on ___.'],
		pairGenerator: 'date',
	},
	{
		id: 'date-start',
		minLevel: 'A2',
		callTypes: CALL_TYPE_IDS,
		templates: ['Can we start on ___?', 'Can we meet on ___?'],
		pairGenerator: 'date',
	},
	{
		id: 'date-back',
		minLevel: 'A2',
		callTypes: CALL_TYPE_IDS,
		templates: ['I’m back on ___.', 'I’m away on ___.'],
		pairGenerator: 'date',
	},
	{
		id: 'date-deliver',
		minLevel: 'B1',
		callTypes: ['negotiation', 'pitch'],
		templates: ['We can deliver by ___.', 'We can finish by ___.'],
		pairGenerator: 'date',
	},
	{
		id: 'date-expires',
		minLevel: 'B1',
		callTypes: ['negotiation', 'objection'],
		templates: ['The offer expires on ___.', 'The contract expires on ___.'],
		pairGenerator: 'date',
	},
	{
		id: 'date-go-live',
		minLevel: 'B2',
		callTypes: ['discovery', 'pitch'],
		templates: ['The launch has been moved to ___.', 'The review has been moved to ___.'],
		pairGenerator: 'date',
	},
];
