import { splitIntoSegments } from './segments.js';

// Shorter than a recording's padding, because a growing segment is uploaded again at each pause.
const UPLOAD_PADDING_MS = 100;

/** Transcribes one turn while it grows, requesting each version of a segment once. */
export function createTurnTranscriber({ capture, requests }) {
	const transcriptions = [];
	let segments = [];

	function startTranscription(segment) {
		const transcription = { ...segment, text: null };
		const samples = capture.readSpeech(segment, UPLOAD_PADDING_MS);
		transcription.request = requests.requestTranscript(samples).then((text) => {
			transcription.text = text;
		});
		transcriptions.push(transcription);
		return transcription;
	}

	function findVersions(segment) {
		return transcriptions.filter(
			({ startMs, endMs }) => startMs === segment.startMs && endMs <= segment.endMs
		);
	}

	function transcribeSegment(segment) {
		const transcription = findVersions(segment).find(({ endMs }) => endMs === segment.endMs);
		return (transcription ?? startTranscription(segment)).request;
	}

	/** Returns what is known so far: the latest transcribed version of each segment, unless it has no words. */
	function getTranscript() {
		const versions = segments.map((segment) => findVersions(segment).findLast(({ text }) => text !== null));
		const spokenSegments = versions.filter((version) => version?.text);
		return {
			segments: spokenSegments,
			text: spokenSegments.map((segment) => segment.text).join(' '),
			isComplete: segments.every((segment, index) => versions[index]?.endMs === segment.endMs),
		};
	}

	/** Settles when the requests of all segments have, so that one failure loses no other segment's text. */
	async function transcribeIntervals(intervals) {
		segments = splitIntoSegments(intervals);
		const results = await Promise.allSettled(segments.map(transcribeSegment));
		const failure = results.find(({ status }) => status === 'rejected');
		if (failure) {
			throw failure.reason;
		}
		return getTranscript().text;
	}

	return { transcribeIntervals, getTranscript };
}
