import { createAvatar } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';

// Each face suits a male or a female voice, because the phone does not report a voice's gender.
const FACES = [
	{ hair: '43', body: '09', glasses: null, backgroundColor: 'cfe0ff' },
	{ hair: '11', body: '17', glasses: '08', backgroundColor: 'ffd9a8' },
	{ hair: '20', body: '16', glasses: '11', backgroundColor: 'd5f0dc' },
	{ hair: '42', body: '06', glasses: null, backgroundColor: 'e4d8ff' },
	{ hair: '24', body: '10', glasses: '03', backgroundColor: 'ffd6d1' },
	{ hair: '09', body: '13', glasses: null, backgroundColor: 'fdeeb3' },
	{ hair: '30', body: '08', glasses: '11', backgroundColor: 'cfe0ff' },
	{ hair: '58', body: '16', glasses: null, backgroundColor: 'c9eef2' },
	{ hair: '22', body: '17', glasses: null, backgroundColor: 'ffd6d1' },
	{ hair: '16', body: '09', glasses: '08', backgroundColor: 'd5f0dc' },
	{ hair: '01', body: '14', glasses: '03', backgroundColor: 'e4d8ff' },
	{ hair: '10', body: '06', glasses: '11', backgroundColor: 'fdeeb3' },
];

const EXPRESSIONS_BY_MOOD = {
	friendly: { lips: '03', brows: '01' },
	neutral: { lips: '21', brows: '04' },
	sceptical: { lips: '18', brows: '02' },
};
const SPEAKING_LIPS = '13';

// react-native-svg has no metadata element, and draws a mask through an offscreen bitmap. The viewBox already clips.
const METADATA_AND_MASK_PATTERN = /<metadata.*?<\/metadata>|<mask.*?<\/mask>| mask="[^"]*"/g;

function selectFace(name) {
	const hash = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
	return FACES[hash % FACES.length];
}

/** `mood` is a key of EXPRESSIONS_BY_MOOD. `gesture` is 'handPhone' or null: the circle of Portrait clips 'ok' and 'point'. */
export function buildPortraitSvg({ name, mood = 'friendly', isSpeaking = false, gesture = null }) {
	const { hair, body, glasses, backgroundColor } = selectFace(name);
	const { lips, brows } = EXPRESSIONS_BY_MOOD[mood];
	const avatar = createAvatar(notionists, {
		scale: 128,
		translateY: 6,
		backgroundColor: [backgroundColor],
		hair: [`variant${hair}`],
		body: [`variant${body}`],
		eyes: ['variant05'],
		brows: [`variant${brows}`],
		lips: [`variant${isSpeaking ? SPEAKING_LIPS : lips}`],
		glasses: glasses ? [`variant${glasses}`] : [],
		glassesProbability: 100,
		gesture: gesture ? [gesture] : [],
		gestureProbability: 100,
		beardProbability: 0,
		bodyIconProbability: 0,
	});
	return avatar.toString().replace(METADATA_AND_MASK_PATTERN, '');
}
