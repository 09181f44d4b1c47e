import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { annotateTurn, findAnsweredLine } from '../../domain/debrief/transcript.js';
import { useRecordingPlayer } from '../../hooks/audio/useRecordingPlayer.js';
import { layouts } from '../../styles/layouts.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { formatSeconds, formatTimer } from '../../utils/formatNumber.js';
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
	const { isAvailable, isPlaying, playRecording, stopPlayback } = useRecordingPlayer(turn.audioPath);

	if (!isAvailable) {
		return null;
	}
	return isPlaying ? (
		<TurnAction turn={turn} icon="stop-circle" label="Interrompi" onPress={stopPlayback} />
	) : (
		<TurnAction turn={turn} icon="play-circle" label="Riascolta" onPress={playRecording} />
	);
}

export default function UserTurn({ turn, detail, mistakes }) {
	const styles = useDebriefStyles();
	const navigation = useNavigation();

	return (
		<View style={styles.userTurn}>
			<View style={styles.userBubble}>
				<AnnotatedText parts={annotateTurn(turn, mistakes)} />
			</View>
			<View style={styles.turnFooter}>
				<AppText variant="caption" color="textMuted" style={styles.turnTiming}>
					{formatTimer(turn.startMs)} · risposta in {formatSeconds(turn.latencyMs)}
				</AppText>
				<View style={layouts.row}>
					{turn.audioPath && <RecordingAction turn={turn} />}
					{findAnsweredLine(detail.turns, turn) !== null && (
						<TurnAction
							turn={turn}
							icon="mic-circle"
							label="Ridillo"
							onPress={() => navigation.navigate('TurnRetry', { callId: detail.id, turnId: turn.id })}
						/>
					)}
				</View>
			</View>
		</View>
	);
}
