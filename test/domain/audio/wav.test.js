import { encodeWav, encodeWavBase64 } from '../../../src/domain/audio/wav.js';

describe('encodeWav', () => {
	it('writes the header of a 16 kHz mono 16-bit file', () => {
		const header = Buffer.from(encodeWav(new Int16Array(100)));

		expect({
			chunkIds: [0, 8, 12, 36].map((offset) => header.toString('ascii', offset, offset + 4)),
			chunkSizes: [4, 16, 40].map((offset) => header.readUInt32LE(offset)),
			formatCode: header.readUInt16LE(20),
			channelCount: header.readUInt16LE(22),
			sampleRate: header.readUInt32LE(24),
			bytesPerSecond: header.readUInt32LE(28),
			bytesPerFrame: header.readUInt16LE(32),
			bitsPerSample: header.readUInt16LE(34),
		}).toEqual({
			chunkIds: ['RIFF', 'WAVE', 'fmt ', 'data'],
			chunkSizes: [236, 16, 200],
			formatCode: 1,
			channelCount: 1,
			sampleRate: 16_000,
			bytesPerSecond: 32_000,
			bytesPerFrame: 2,
			bitsPerSample: 16,
		});
	});

	it('writes only the samples of a subarray, little-endian', () => {
		const samples = Int16Array.of(9, 0x0102, -2, 9).subarray(1, 3);

		expect([...encodeWav(samples).subarray(44)]).toEqual([0x02, 0x01, 0xfe, 0xff]);
	});
});

describe('encodeWavBase64', () => {
	it('encodes the same bytes as encodeWav', () => {
		const samples = Int16Array.of(1, -1, 300);

		expect(encodeWavBase64(samples)).toBe(Buffer.from(encodeWav(samples)).toString('base64'));
	});
});
