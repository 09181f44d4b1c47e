// The fake microphone writes each line into its PCM, one UTF-16 code unit per sample, and the fake
// transcriber reads it back. The text therefore passes through the real detector, encoder and callable.

const LINE_PATTERN = /<line>(.*?)<\/line>/gs;

/** Overwrites `samples` from `startIndex` with `text`. A 200-character line occupies 13 ms at 16 kHz. */
export function embedTranscript(samples, startIndex, text) {
	const codeUnits = `<line>${text}</line>`.split('').map((character) => character.charCodeAt(0));
	samples.set(codeUnits, startIndex);
}

/** Returns the embedded lines of a 16-bit WAV file, in order. Runs in Node only. */
export function extractTranscripts(wavBytes) {
	const decodedFile = Buffer.from(wavBytes).toString('utf16le');
	return [...decodedFile.matchAll(LINE_PATTERN)].map((match) => match[1]);
}
