/** Goes from Home to the Call screen. */
export async function dialCall(app, callTypeLabel = 'Negoziazione') {
	await app.pressText('Inizia una call');
	await app.pressText(callTypeLabel);
	await app.pressText('Genera per me');
	await app.pressText(/^Chiama /);
}

/** Goes from Home to the user's first turn. */
export async function startCall(app, callTypeLabel) {
	await dialCall(app, callTypeLabel);
	await app.waitForText('Tocca a te');
}

/** Says `text` in the user's turn and waits for the reply, which it interrupts because it plays in real time. */
export async function speakLine(app, text) {
	await app.callService('microphone', 'speakLine', text);
	await app.waitForText('Sta parlando');
	await app.pressText('Prendi la parola');
	await app.waitForText('Tocca a te');
}

/** Adds `durationMs` to the call. The call is muted meanwhile, so its turns and metrics do not change. */
export async function advanceCallTime(app, durationMs) {
	await app.pressText('Muto');
	await app.advanceClock(durationMs);
	await app.pressText('Muto');
}
