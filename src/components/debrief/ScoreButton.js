import { useState } from 'react';
import { View } from 'react-native';
import {
	DEMOTION_SCORE_THRESHOLD,
	PROMOTION_MAX_MISTAKE_COUNT,
	PROMOTION_MIN_SCORE,
} from '../../domain/debrief/difficulty.js';
import { MAX_POINTS, MAX_SCORE } from '../../domain/debrief/score.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { SCORE_PARTS } from '../../utils/debriefMessages.js';
import AppButton from '../ui/AppButton.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import BottomSheet from '../ui/BottomSheet.js';
import ListGroup from '../ui/ListGroup.js';
import MeterRow from '../ui/MeterRow.js';
import ProgressBar from '../ui/ProgressBar.js';
import ScalePressable from '../ui/ScalePressable.js';
import ScoreBadge from '../ui/ScoreBadge.js';

const DIFFICULTY_RULE = `Sali di livello con almeno ${PROMOTION_MIN_SCORE} punti e al massimo ${PROMOTION_MAX_MISTAKE_COUNT} errori. Scendi dopo due call di fila sotto i ${DEMOTION_SCORE_THRESHOLD}. Contano solo le call al tuo livello, non le simulazioni più difficili.`;

function ScoreSheet({ debrief, onClose }) {
	return (
		<BottomSheet title={`Punteggio: ${debrief.score} su ${MAX_SCORE}`} onClose={onClose}>
			<ListGroup>
				{Object.entries(SCORE_PARTS).map(([name, { label, description }]) => (
					<MeterRow key={name} label={label} valueText={`${debrief.scoreParts[name]} su ${MAX_POINTS[name]}`}>
						<ProgressBar progress={debrief.scoreParts[name] / MAX_POINTS[name]} />
						<AppText variant="caption" color="textMuted">
							{description}
						</AppText>
					</MeterRow>
				))}
			</ListGroup>
			<AppText variant="secondary" color="textMuted">
				{DIFFICULTY_RULE}
			</AppText>
			<AppButton label="Ho capito" variant="secondary" onPress={onClose} />
		</BottomSheet>
	);
}

/** The score in a ring of `size`, which opens a sheet with its parts. */
export default function ScoreButton({ debrief, size }) {
	const styles = useDebriefStyles();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	return (
		<>
			<ScalePressable onPress={() => setIsSheetOpen(true)} style={styles.scoreButton}>
				<ScoreBadge score={debrief.score} size={size} />
				<View style={styles.scoreLink}>
					<AppText variant="captionStrong">Dettagli</AppText>
					<AppIcon name="chevron-forward" size={12} />
				</View>
			</ScalePressable>
			{isSheetOpen && <ScoreSheet debrief={debrief} onClose={() => setIsSheetOpen(false)} />}
		</>
	);
}
