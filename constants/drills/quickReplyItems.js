import { DISCOVERY_PROMPTS } from './quickReply/discovery.js';
import { GENERAL_PROMPTS } from './quickReply/general.js';
import { NEGOTIATION_PROMPTS } from './quickReply/negotiation.js';
import { OBJECTION_PROMPTS } from './quickReply/objection.js';
import { PITCH_PROMPTS } from './quickReply/pitch.js';

export const QUICK_REPLY_ITEMS = [
	...GENERAL_PROMPTS,
	...DISCOVERY_PROMPTS,
	...NEGOTIATION_PROMPTS,
	...OBJECTION_PROMPTS,
	...PITCH_PROMPTS,
];
