import { z } from 'zod';

const SAMPLE_RATE = 16_000;
const BITS_PER_SAMPLE = 16;
const BYTES_PER_SECOND = (SAMPLE_RATE * BITS_PER_SAMPLE) / 8;
const PCM_FORMAT = 1;
const HEADER_BYTES = 44;
const HEADER_OFFSETS = {
	riffTag: 0,
	waveTag: 8,
	format: 20,
	channelCount: 22,
	sampleRate: 24,
	bitsPerSample: 34,
	dataBytes: 40,
};

const MAX_DURATION_SECONDS = 35;
const MAX_BASE64_LENGTH = 4 * Math.ceil((HEADER_BYTES + MAX_DURATION_SECONDS * BYTES_PER_SECOND) / 3);

function readTag(wavBytes, offset) {
	return wavBytes.toString('latin1', offset, offset + 4);
}

// The audio quota derives the duration from the byte count, which holds for this format only.
function hasExpectedHeader(wavBytes) {
	return (
		wavBytes.length >= HEADER_BYTES &&
		readTag(wavBytes, HEADER_OFFSETS.riffTag) === 'RIFF' &&
		readTag(wavBytes, HEADER_OFFSETS.waveTag) === 'WAVE' &&
		wavBytes.readUInt16LE(HEADER_OFFSETS.format) === PCM_FORMAT &&
		wavBytes.readUInt16LE(HEADER_OFFSETS.channelCount) === 1 &&
		wavBytes.readUInt32LE(HEADER_OFFSETS.sampleRate) === SAMPLE_RATE &&
		wavBytes.readUInt16LE(HEADER_OFFSETS.bitsPerSample) === BITS_PER_SAMPLE &&
		wavBytes.readUInt32LE(HEADER_OFFSETS.dataBytes) === wavBytes.length - HEADER_BYTES
	);
}

/** Parses base64 text into the Buffer of a WAV file. */
export const wavSchema = z
	.string()
	.max(MAX_BASE64_LENGTH, `expected at most ${MAX_DURATION_SECONDS} s of audio`)
	.transform((base64) => Buffer.from(base64, 'base64'))
	.refine(hasExpectedHeader, 'expected a base64 WAV file with 16 kHz mono 16-bit PCM');

export function getDurationSeconds(wavBytes) {
	return (wavBytes.length - HEADER_BYTES) / BYTES_PER_SECOND;
}
