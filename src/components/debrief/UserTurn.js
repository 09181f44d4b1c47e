import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { assessRetry } from '../../domain/debrief/attemptComparison.js';
import { annotateTurn, findAnsweredLine } from '../../domain/debrief/transcript.js';
import { useRecordingPlayer } from '../../hooks/audio/useRecordingPlayer.js';
import { useAsyncValue } from '../../hooks/useAsyncValue.js';
import { layouts } from '../../styles/layouts.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { formatSeconds, formatTimer } from '../../utils/formatNumber.js';
import { RETRY_VERDICTS } from '../../utils/turnRetryMessages.js';
import SavePhraseButton from '../repairs/SavePhraseButton.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import ScalePressable from '../ui/ScalePressable.js';
import AnnotatedText from './AnnotatedText.js';

function TurnAction({ turn, icon, label, onPress }) {
	const styles = useDebriefStyles();

	return (
		<ScalePressable
			aria-label={`${label}, minuto ${formatTimer(turn.startMs)}`}
			onPress={onPress}
			style={styles.turnAction}
		>
			<AppIcon name={icon} size={18} color="accent" />
			<AppText variant="captionStrong" color="accent">
				{label}
			</AppText>
		</ScalePressable>
	);
}

function RecordingAction({ turn }) {
	const { recordings } = useServices();
	const { value: isAvailable } = useAsyncValue(() => recordings.hasRecording(turn.audioPath));
	const { isPlaying, playRecording, stopPlayback } = useRecordingPlayer(() =>
		recordings.playRecording(turn.audioPath)
	);

	if (!isAvailable) {
		return null;
	}
	return isPlaying ? (
		<TurnAction turn={turn} icon="stop-circle" label="Interrompi" onPress={stopPlayback} />
	) : (
		<TurnAction turn={turn} icon="play-circle" label="Riascolta" onPress={playRecording} />
	);
}

function RetryBubble({ turn, line, mistakes }) {
	const styles = useDebriefStyles();
	const { outcome, correction, parts } = assessRetry(turn, mistakes);
	const verdict = RETRY_VERDICTS[outcome];

	return (
		<View style={styles.retryBubble}>
			<AppText variant="caption" color="textMuted">
				Ultimo tentativo · risposta in {formatSeconds(turn.retry.latencyMs)}
			</AppText>
			{parts ? <AnnotatedText parts={parts} /> : <AppText color="textMuted">Senza trascrizione</AppText>}
			{verdict && (
				<AppText variant="captionStrong" color={verdict.tone}>
					{verdict.title}
				</AppText>
			)}
			{outcome === 'incorrect' && correction && (
				<View style={layouts.spreadRow}>
					<AppText variant="bodyStrong" isEnglish style={layouts.shrink}>
						{correction.native}
					</AppText>
					<SavePhraseButton phrase={{ ...correction, contextLine: line, callId: turn.callId }} />
				</View>
			)}
		</View>
	);
}

export default function UserTurn({ turn, detail, mistakes }) {
	const styles = useDebriefStyles();
	const navigation = useNavigation();
	const line = findAnsweredLine(detail.turns, turn);

	return (
		<View style={styles.userTurn}>
			<View style={styles.userBubble}>
				{turn.text !== '' && <AnnotatedText parts={annotateTurn(turn, mistakes)} />}
				{turn.pendingSegments.length > 0 && (
					<AppText variant="secondary" color="textMuted">
						Audio non trascritto
					</AppText>
				)}
			</View>
			<View style={styles.turnFooter}>
				<AppText variant="caption" color="textMuted" style={styles.turnTiming}>
					{formatTimer(turn.startMs)} · risposta in {formatSeconds(turn.latencyMs)}
				</AppText>
				<View style={layouts.row}>
					{turn.audioPath && <RecordingAction turn={turn} />}
					{line !== null && (
						<TurnAction
							turn={turn}
							icon="mic-circle"
							label="Ridillo"
							onPress={() => navigation.navigate('TurnRetry', { callId: detail.id, turnId: turn.id })}
						/>
					)}
				</View>
			</View>
			{turn.retry && <RetryBubble turn={turn} line={line} mistakes={mistakes} />}
		</View>
	);
}
