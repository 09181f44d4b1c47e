import { Platform } from 'react-native';
import { getAccent } from '../../../constants/accents.js';

const QUALITY_RANKS = { premium: 0, enhanced: 1, standard: 2 };
const ENGLISH_LANGUAGE_PATTERN = /^en(-|$)/;
const IOS_NOVELTY_ID_PATTERN = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;
const NAME_SUFFIX_PATTERN = / \(.*\)$/;

/** Stands for the English voice that the engine selects when an utterance names none. */
export const ANDROID_DEFAULT_VOICE = {
	id: 'engine-default',
	name: 'Voce predefinita',
	language: 'en',
	quality: 'standard',
};

/** iOS reports a premium voice's quality as 'Default', so the identifier is read first. */
function getQuality({ identifier, quality }) {
	if (identifier.includes('.premium.')) {
		return 'premium';
	}
	return identifier.includes('.enhanced.') || quality === 'Enhanced' ? 'enhanced' : 'standard';
}

function buildVoice(deviceVoice) {
	const { identifier, name, language } = deviceVoice;
	return {
		id: identifier,
		name: name.replace(NAME_SUFFIX_PATTERN, ''),
		language,
		quality: getQuality(deviceVoice),
	};
}

/** Android's '-network' voices need a connection, so they are listed only when there is no other. */
function preferOfflineVoices(voices) {
	const offlineVoices = voices.filter((voice) => !voice.id.endsWith('-network'));
	return offlineVoices.length > 0 ? offlineVoices : voices;
}

/** Android's names are identifiers such as 'en-gb-x-gba-local'. This one becomes 'Voce britannica 1'. */
function assignReadableNames(voices) {
	const countsByLabel = {};
	return voices.map((voice) => {
		const { voiceLabel } = getAccent(voice.language);
		countsByLabel[voiceLabel] = (countsByLabel[voiceLabel] ?? 0) + 1;
		return { ...voice, name: `${voiceLabel} ${countsByLabel[voiceLabel]}` };
	});
}

/** The first voice is the default, so the two accents that learners know best precede the others. */
function getLanguageRank(language) {
	return ['en-GB', 'en-US'].includes(language) ? 0 : 1;
}

function compareVoices(first, second) {
	return (
		QUALITY_RANKS[first.quality] - QUALITY_RANKS[second.quality] ||
		getLanguageRank(first.language) - getLanguageRank(second.language) ||
		first.id.localeCompare(second.id)
	);
}

function rankIosVoices(voices) {
	return voices.filter((voice) => !IOS_NOVELTY_ID_PATTERN.test(voice.id)).sort(compareVoices);
}

/**
 * Android also lists voices that are not downloaded, and expo-speech drops the flag that marks them. No voice
 * therefore claims a quality, and the engine's own choice comes first. A '-language' id is an alias of another voice.
 */
function rankAndroidVoices(voices) {
	if (voices.length === 0) {
		return [];
	}
	const distinctVoices = voices
		.filter((voice) => !voice.id.endsWith('-language'))
		.map((voice) => ({ ...voice, quality: 'standard' }));
	return [
		ANDROID_DEFAULT_VOICE,
		...assignReadableNames(preferOfflineVoices(distinctVoices).sort(compareVoices)),
	];
}

/** Turns expo-speech's voices into the usable English ones, `{ id, name, language, quality }`, best first. */
export function rankEnglishVoices(deviceVoices) {
	const voices = deviceVoices
		.map(buildVoice)
		.filter((voice) => ENGLISH_LANGUAGE_PATTERN.test(voice.language));
	return Platform.OS === 'android' ? rankAndroidVoices(voices) : rankIosVoices(voices);
}
