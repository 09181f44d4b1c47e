import { View } from 'react-native';
import { CALL_OUTCOMES } from '../../../constants/callOutcomes.js';
import { listDifficulties } from '../../domain/records/selectors.js';
import { useRecords } from '../../hooks/useRecords.js';
import { layouts } from '../../styles/layouts.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { ADVICE_PREFIX, describePreviousAdvice } from '../../utils/debriefMessages.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import DebriefHero, { HERO_ILLUSTRATION_SIZE } from './DebriefHero.js';
import ScoreButton from './ScoreButton.js';

function DifficultyTag({ callRecord, newDifficulty }) {
	const styles = useDebriefStyles();
	const isCurrent = useRecords(listDifficulties).some(
		({ callType, level }) => callType === callRecord.callType && level === newDifficulty
	);
	const hasRisen = newDifficulty > callRecord.difficulty;
	const color = hasRisen ? 'success' : 'textMuted';

	return (
		<View style={styles.difficultyTag}>
			<AppIcon name={hasRisen ? 'trending-up' : 'trending-down'} size={14} color={color} />
			<AppText variant="captionStrong" color={color} style={layouts.shrink}>
				{isCurrent ? 'Ora sei' : 'Ti ha portato'} al livello&nbsp;{newDifficulty}
			</AppText>
		</View>
	);
}

function PreviousAdvice({ debrief }) {
	const { isFollowed } = debrief.previousAdvice;

	return (
		<View style={layouts.tightRow}>
			<AppIcon
				name={isFollowed ? 'checkmark-circle' : 'refresh-circle'}
				color={isFollowed ? 'success' : 'warning'}
			/>
			<AppText variant="caption" color="textMuted" style={layouts.fill}>
				{describePreviousAdvice(debrief)}
			</AppText>
		</View>
	);
}

export default function OutcomeCard({ callRecord, debrief }) {
	const styles = useDebriefStyles();
	const { outcome, summaryIt, adviceIt, previousAdvice, newDifficulty } = debrief;
	const { label, tone } = CALL_OUTCOMES[outcome];

	return (
		<DebriefHero
			tone={tone}
			illustration={<ScoreButton debrief={debrief} size={HERO_ILLUSTRATION_SIZE} />}
			title={label}
			description={summaryIt}
			tag={newDifficulty !== null && <DifficultyTag callRecord={callRecord} newDifficulty={newDifficulty} />}
		>
			{(adviceIt || previousAdvice) && (
				<View style={styles.adviceBox}>
					{adviceIt && (
						<AppText variant="secondary">
							<AppText variant="secondaryStrong">{ADVICE_PREFIX}</AppText> {adviceIt}
						</AppText>
					)}
					{previousAdvice && <PreviousAdvice debrief={debrief} />}
				</View>
			)}
		</DebriefHero>
	);
}
