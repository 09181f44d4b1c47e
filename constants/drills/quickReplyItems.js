import { BAD_LINE_PROMPTS } from './quickReply/badLine.js';
import { COMPLAINT_PROMPTS } from './quickReply/complaints.js';
import { DISCOVERY_PROMPTS } from './quickReply/discovery.js';
import { FREIGHT_PROMPTS } from './quickReply/freight.js';
import { GENERAL_PROMPTS } from './quickReply/general.js';
import { LEAD_TIME_PROMPTS } from './quickReply/leadTimes.js';
import { NEGOTIATION_PROMPTS } from './quickReply/negotiation.js';
import { OBJECTION_PROMPTS } from './quickReply/objection.js';
import { PAYMENT_TERM_PROMPTS } from './quickReply/paymentTerms.js';
import { PITCH_PROMPTS } from './quickReply/pitch.js';
import { PRICE_RISE_PROMPTS } from './quickReply/priceRises.js';
import { WARRANTY_PROMPTS } from './quickReply/warranty.js';

export const QUICK_REPLY_ITEMS = [
	...GENERAL_PROMPTS,
	...DISCOVERY_PROMPTS,
	...NEGOTIATION_PROMPTS,
	...OBJECTION_PROMPTS,
	...PITCH_PROMPTS,
	...LEAD_TIME_PROMPTS,
	...FREIGHT_PROMPTS,
	...WARRANTY_PROMPTS,
	...PAYMENT_TERM_PROMPTS,
	...COMPLAINT_PROMPTS,
	...PRICE_RISE_PROMPTS,
	...BAD_LINE_PROMPTS,
];
