import { fromByteArray } from 'base64-js';
import { SAMPLE_RATE } from './pcm.js';

const HEADER_BYTE_COUNT = 44;
const CHUNK_HEADER_BYTE_COUNT = 8;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_CODE = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const IS_LITTLE_ENDIAN = true;

function encodeAscii(text) {
	return [...text].map((character) => character.charCodeAt(0));
}

export function encodeWav(samples) {
	const bytes = new Uint8Array(HEADER_BYTE_COUNT + samples.byteLength);
	const view = new DataView(bytes.buffer);

	bytes.set(encodeAscii('RIFF'), 0);
	view.setUint32(4, bytes.length - CHUNK_HEADER_BYTE_COUNT, IS_LITTLE_ENDIAN);
	bytes.set(encodeAscii('WAVE'), 8);

	bytes.set(encodeAscii('fmt '), 12);
	view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, IS_LITTLE_ENDIAN);
	view.setUint16(20, PCM_FORMAT_CODE, IS_LITTLE_ENDIAN);
	view.setUint16(22, CHANNEL_COUNT, IS_LITTLE_ENDIAN);
	view.setUint32(24, SAMPLE_RATE, IS_LITTLE_ENDIAN);
	view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, IS_LITTLE_ENDIAN);
	view.setUint16(32, BYTES_PER_SAMPLE, IS_LITTLE_ENDIAN);
	view.setUint16(34, BYTES_PER_SAMPLE * 8, IS_LITTLE_ENDIAN);

	bytes.set(encodeAscii('data'), 36);
	view.setUint32(40, samples.byteLength, IS_LITTLE_ENDIAN);
	// iOS and Android devices are little-endian, as WAV is, so the samples are copied unchanged.
	new Int16Array(bytes.buffer, HEADER_BYTE_COUNT).set(samples);
	return bytes;
}

/** `wavBytes` is a result of `encodeWav`. */
export function decodeWav(wavBytes) {
	return new Int16Array(wavBytes.slice(HEADER_BYTE_COUNT).buffer);
}

export function encodeWavBase64(samples) {
	return fromByteArray(encodeWav(samples));
}
