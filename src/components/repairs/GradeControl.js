import { useState } from 'react';
import { View } from 'react-native';
import { isCorrectGrade } from '../../domain/repairs/repairSession.js';
import { getNextIntervalDays } from '../../domain/repairs/spacedRepetition.js';
import { useHasLargeText } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useRepairStyles } from '../../styles/screens/repairs.js';
import { formatCount } from '../../utils/formatNumber.js';
import { describeInterval, GRADE_LABELS } from '../../utils/repairMessages.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import SelectableCard from '../ui/SelectableCard.js';

// Without a card there is no schedule, so an answer is only correct or not.
const PRACTICE_GRADES = ['again', 'good'];

function describeGrade({ card, grade }) {
	if (grade === null) {
		return 'In attesa del voto';
	}
	if (card) {
		return describeInterval(getNextIntervalDays(card, grade));
	}
	return isCorrectGrade(grade) ? 'Conta come giusta' : 'Resta da rivedere';
}

function GradePicker({ review, onSelect }) {
	const styles = useRepairStyles();
	const hasLargeText = useHasLargeText();
	const { card } = review;

	return (
		<View style={layouts.tightStack}>
			<AppText variant="secondary" color="textMuted" align="center">
				Com’è andata?
			</AppText>
			<View role="radiogroup" style={styles.grades}>
				{(card ? Object.keys(GRADE_LABELS) : PRACTICE_GRADES).map((grade) => (
					<SelectableCard
						key={grade}
						isSelected={grade === review.grade}
						onPress={() => onSelect(grade)}
						style={[styles.gradeTile, hasLargeText && styles.halfWidthTile]}
					>
						<AppText variant="secondaryStrong" align="center">
							{GRADE_LABELS[grade]}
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

/** Says what the grade of `review` leads to. The grades appear on request, or when only the user can give one. */
export default function GradeControl({ review, isEvaluating, onSelect }) {
	const styles = useRepairStyles();
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	function selectGrade(grade) {
		setIsPickerOpen(true);
		onSelect(grade);
	}

	if (isPickerOpen || (review.grade === null && !isEvaluating)) {
		return <GradePicker review={review} onSelect={selectGrade} />;
	}
	return (
		<View style={styles.gradeSummary}>
			<AppText variant="secondary" color="textMuted">
				{describeGrade(review)}
			</AppText>
			<AppButton
				label={review.grade === null ? 'Decidi tu' : 'Cambia voto'}
				variant="text"
				onPress={() => setIsPickerOpen(true)}
				style={styles.gradeLink}
			/>
		</View>
	);
}
