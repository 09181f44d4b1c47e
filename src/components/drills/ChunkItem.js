import { useState } from 'react';
import { gradeChunkAttempt, joinTiles } from '../../domain/drills/chunks.js';
import { useVerdictFeedback } from '../../hooks/ui/useAnnouncement.js';
import { layouts } from '../../styles/layouts.js';
import { formatSeconds } from '../../utils/formatNumber.js';
import AnswerPlayButton from '../answer/AnswerPlayButton.js';
import SelfCheckBanner from '../answer/SelfCheckBanner.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import ChunkBuildStep from './ChunkBuildStep.js';
import ChunkComparison from './ChunkComparison.js';
import ChunkSpeakStep from './ChunkSpeakStep.js';
import DrillHero from './DrillHero.js';
import SelfCheckButtons from './SelfCheckButtons.js';

function getVerdict({ builtAttempt, spokenAttempt, speakingMs }) {
	if (!spokenAttempt.isMatch) {
		return {
			tone: 'warning',
			portrait: { mood: 'neutral' },
			title: 'Non ancora',
			subtitle: 'Guarda le parole evidenziate e riprova.',
		};
	}
	return {
		tone: 'success',
		title: 'Ben detto',
		subtitle: builtAttempt.isMatch
			? `L’hai detta in ${formatSeconds(speakingMs)}.`
			: 'Le tessere però non erano giuste: te la riproporremo.',
	};
}

function ChunkResult({ chunk, result, onRetry, onContinue }) {
	const verdict = getVerdict(result);
	useVerdictFeedback(verdict.title);
	const footer = result.spokenAttempt.isMatch ? (
		<AppButton label="Avanti" onPress={onContinue} />
	) : (
		<>
			<AppButton label="Dilla di nuovo" onPress={onRetry} />
			<AppButton label="Avanti" variant="text" onPress={onContinue} />
		</>
	);

	return (
		<ScrollScreen footer={footer}>
			<DrillHero {...verdict} />
			<ChunkComparison chunk={chunk} attempt={result.spokenAttempt} caption="Abbiamo sentito" />
		</ScrollScreen>
	);
}

function ChunkSelfCheck({ chunk, phrase, answer: { samples, selfCheckReason }, onGrade }) {
	const title = 'Com’è andata?';
	useVerdictFeedback(title);

	return (
		<ScrollScreen footer={<SelfCheckButtons question="L’hai detta così?" onGrade={onGrade} />}>
			<DrillHero tone="violet" title={title} subtitle="Ascolta la frase e confrontala con la tua." />
			<ChunkComparison chunk={chunk} attempt={gradeChunkAttempt(chunk, phrase)} />
			{samples && (
				<Card style={layouts.row}>
					<AppText style={layouts.fill}>La tua risposta</AppText>
					<AnswerPlayButton samples={samples} />
				</Card>
			)}
			{selfCheckReason && <SelfCheckBanner reason={selfCheckReason} />}
		</ScrollScreen>
	);
}

/** The current item of `drill`, the result of useDrillSession: build the chunk, say it, see the result. */
export default function ChunkItem({ drill }) {
	const { item: chunk, result, recordResult, advanceDrill, recordSelfCheck } = drill;
	const [builtAttempt, setBuiltAttempt] = useState(null);
	const [answer, setAnswer] = useState(null);

	// Wrong tiles are corrected to the main phrase, because an alternative order is often less natural.
	function submitTiles(text) {
		const attempt = gradeChunkAttempt(chunk, text);
		setBuiltAttempt(attempt.isMatch ? attempt : { ...attempt, phrase: joinTiles(chunk.tiles) });
	}

	function submitAnswer(newAnswer) {
		const { transcript, latencyMs, speakingMs } = newAnswer;
		if (transcript !== null) {
			const spokenAttempt = gradeChunkAttempt(chunk, transcript);
			const isCorrect = builtAttempt.isMatch && spokenAttempt.isMatch;
			recordResult({ isCorrect, latencyMs, speakingMs, builtAttempt, spokenAttempt });
		}
		setAnswer(newAnswer);
	}

	function submitSelfCheck(isSpokenCorrectly) {
		recordSelfCheck({ isCorrect: builtAttempt.isMatch && isSpokenCorrectly, latencyMs: answer.latencyMs });
	}

	if (builtAttempt === null) {
		return <ChunkBuildStep chunk={chunk} onSubmit={submitTiles} />;
	}
	if (answer === null) {
		return (
			<ChunkSpeakStep
				chunk={chunk}
				builtAttempt={builtAttempt}
				isRetry={result !== null}
				onAnswer={submitAnswer}
			/>
		);
	}
	if (answer.transcript === null) {
		return (
			<ChunkSelfCheck chunk={chunk} phrase={builtAttempt.phrase} answer={answer} onGrade={submitSelfCheck} />
		);
	}
	return (
		<ChunkResult chunk={chunk} result={result} onRetry={() => setAnswer(null)} onContinue={advanceDrill} />
	);
}
