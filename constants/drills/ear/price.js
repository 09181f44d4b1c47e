import { CALL_TYPE_IDS } from '../../callTypes.js';

export const PRICE_ITEMS = [
	{
		id: 'price-per-user',
		minLevel: 'A2',
		callTypes: CALL_TYPE_IDS,
		templates: ['It costs ___ per user.', 'It costs ___ per month.'],
		pairGenerator: 'twoDigitPrice',
	},
	{
		id: 'price-shipping',
		minLevel: 'A2',
		callTypes: CALL_TYPE_IDS,
		templates: ['Shipping is ___ extra.', 'Support is ___ extra.'],
		pairGenerator: 'twoDigitPrice',
	},
	{
		id: 'price-total',
		minLevel: 'A2',
		callTypes: CALL_TYPE_IDS,
		templates: ['The total is ___.', 'The deposit is ___.'],
		pairGenerator: 'threeDigitPrice',
	},
	{
		id: 'price-invoice',
		minLevel: 'A2',
		callTypes: CALL_TYPE_IDS,
		templates: ['The invoice was for ___.', 'The order was for ___.'],
		pairGenerator: 'threeDigitPrice',
	},
	{
		id: 'price-daily-rate',
		minLevel: 'B1',
		callTypes: ['negotiation', 'pitch'],
		templates: ['Our daily rate is ___.', 'Our weekly rate is ___.'],
		pairGenerator: 'threeDigitPrice',
	},
	{
		id: 'price-budget',
		minLevel: 'B1',
		callTypes: ['discovery', 'negotiation'],
		templates: ['Our budget is ___.', 'Their budget is ___.'],
		pairGenerator: 'fiveDigitPrice',
	},
	{
		id: 'price-savings',
		minLevel: 'B1',
		callTypes: ['objection', 'pitch'],
		templates: ['You could save ___ a year.', 'You could save ___ a quarter.'],
		pairGenerator: 'fiveDigitPrice',
	},
	{
		id: 'price-quote',
		minLevel: 'B2',
		callTypes: ['negotiation', 'objection'],
		templates: ['The other quote came in at ___.', 'The latest quote came in at ___.'],
		pairGenerator: 'fiveDigitPrice',
	},
];
