import { useState } from 'react';
import { isBuiltChunkCorrect, isSpokenChunkCorrect, joinTiles } from '../../domain/drills/chunks.js';
import { formatSeconds } from '../../utils/formatNumber.js';
import ChunkBuildStep from './ChunkBuildStep.js';
import ChunkComparison from './ChunkComparison.js';
import ChunkResult from './ChunkResult.js';
import ChunkSpeakStep from './ChunkSpeakStep.js';
import SelfCheckView from './SelfCheckView.js';

function describeSpeakingTime(speakingMs) {
	return speakingMs === null
		? 'Ascolta la frase e confrontala con la tua.'
		: `Hai parlato per ${formatSeconds(speakingMs)}`;
}

export default function ChunkItem({ session }) {
	const { item: chunk, result, recordResult, advanceSession, recordResultAndAdvance } = session;
	const [builtPhrase, setBuiltPhrase] = useState(null);
	const [answer, setAnswer] = useState(null);

	function submitTiles(tiles) {
		setBuiltPhrase({ text: joinTiles(tiles), isCorrect: isBuiltChunkCorrect(chunk, tiles) });
	}

	function buildResult(gradedAnswer, isSpokenCorrectly) {
		const isBuiltCorrectly = builtPhrase.isCorrect;
		return {
			...gradedAnswer,
			isBuiltCorrectly,
			isSpokenCorrectly,
			isCorrect: isBuiltCorrectly && isSpokenCorrectly,
		};
	}

	function submitAnswer(newAnswer) {
		if (newAnswer.transcript !== null) {
			recordResult(buildResult(newAnswer, isSpokenChunkCorrect(chunk, newAnswer.transcript)));
		}
		setAnswer(newAnswer);
	}

	if (builtPhrase === null) {
		return <ChunkBuildStep chunk={chunk} onSubmit={submitTiles} />;
	}
	if (answer === null) {
		return <ChunkSpeakStep chunk={chunk} builtPhrase={builtPhrase} onAnswer={submitAnswer} />;
	}
	if (answer.transcript === null) {
		return (
			<SelfCheckView
				subtitle={describeSpeakingTime(answer.speakingMs)}
				question="L’hai detta così?"
				reason={answer.selfCheckReason}
				onGrade={(isSpokenCorrectly) => recordResultAndAdvance(buildResult(answer, isSpokenCorrectly))}
			>
				<ChunkComparison chunk={chunk} />
			</SelfCheckView>
		);
	}
	return (
		<ChunkResult chunk={chunk} result={result} onRetry={() => setAnswer(null)} onContinue={advanceSession} />
	);
}
