/** Spoken in order while the user stays silent. The call pauses after the last one. */
export const SILENCE_PROMPTS = [
	'Are you still there?',
	'Hello? Can you hear me?',
	"I can't hear you. I'll stay on the line until you're ready.",
];

/** Spoken while a reply is late. They commit the counterpart to nothing, so any reply can follow. */
export const FILLER_LINES = [
	'Let me think about that for a moment.',
	'Bear with me a second.',
	"One moment, I'm just checking my notes.",
];

/** Spoken while the greeting is late. */
export const GREETING_FILLER_LINE = 'One moment, please.';

/** Phrases for gaining time, shown when `suggestReply` fails. */
export const FALLBACK_HINTS = [
	'Let me think about that for a second…',
	'Let me put it this way…',
	"Before we go any further, I'd like to…",
];
