import { View } from 'react-native';
import { getNextIntervalDays } from '../../domain/repairs/spacedRepetition.js';
import { layouts } from '../../styles/layouts.js';
import { useRepairStyles } from '../../styles/screens/repairs.js';
import { formatCount } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';
import SelectableCard from '../ui/SelectableCard.js';

const CARD_GRADE_LABELS = { again: 'Ancora', hard: 'Difficile', good: 'Bene', easy: 'Facile' };
const PRACTICE_GRADE_LABELS = { again: 'Non proprio', good: 'Sì, così' };

/** Without a card there is no schedule, so it only asks whether a self-checked answer was correct. */
export default function GradePicker({ review, hasTwoColumns, onSelect }) {
	const styles = useRepairStyles();
	const { card, answer } = review;

	if (!card && answer.proposedGrade) {
		return null;
	}
	return (
		<View style={layouts.tightStack}>
			<AppText variant="secondary" color="textMuted" align="center">
				{answer.proposedGrade ? 'Puoi cambiare il voto' : 'Com’è andata?'}
			</AppText>
			<View role="radiogroup" style={styles.grades}>
				{Object.entries(card ? CARD_GRADE_LABELS : PRACTICE_GRADE_LABELS).map(([grade, label]) => (
					<SelectableCard
						key={grade}
						isSelected={grade === review.grade}
						onPress={() => onSelect(grade)}
						style={[styles.gradeTile, hasTwoColumns && styles.halfWidthTile]}
					>
						<AppText variant="secondaryStrong" align="center">
							{label}
						</AppText>
						{card && (
							<AppText variant="caption" color="textMuted" align="center">
								{formatCount(getNextIntervalDays(card, grade), 'giorno', 'giorni')}
							</AppText>
						)}
					</SelectableCard>
				))}
			</View>
		</View>
	);
}
