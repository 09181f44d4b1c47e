import { useNavigation } from '@react-navigation/native';
import { isCorrectGrade } from '../../domain/repairs/repairSession.js';
import { useRepairQueue } from '../../hooks/repairs/useRepairQueue.js';
import { describeNextReview } from '../../utils/repairMessages.js';
import SessionSummary from '../answer/SessionSummary.js';
import AppButton from '../ui/AppButton.js';
import PhraseSection from '../ui/PhraseSection.js';

function listPhrases(reviews) {
	return reviews.map(({ mistake }) => ({ english: mistake.native, italian: mistake.intentIt }));
}

export default function RepairSummary({ reviews, isPractice }) {
	const navigation = useNavigation();
	const { nextReviewDate } = useRepairQueue();
	const correctReviews = reviews.filter((review) => isCorrectGrade(review.grade));
	const incorrectReviews = reviews.filter((review) => !isCorrectGrade(review.grade));
	const mistakeIds = incorrectReviews.map((review) => review.mistake.id);

	const practiceButton = mistakeIds.length > 0 && (
		<AppButton
			label={mistakeIds.length === 1 ? 'Riprova la frase da fissare' : 'Riprova le frasi da fissare'}
			variant="text"
			onPress={() => navigation.replace('RepairSession', { mistakeIds })}
		/>
	);

	return (
		<SessionSummary
			correctCount={correctReviews.length}
			itemCount={reviews.length}
			title={isPractice ? 'Allenamento finito' : 'Ripasso finito'}
			subtitle={isPractice ? 'Le date dei tuoi ripassi non cambiano' : describeNextReview(nextReviewDate)}
			secondaryAction={practiceButton}
		>
			<PhraseSection title="Da fissare" phrases={listPhrases(incorrectReviews)} />
			<PhraseSection title="Dette bene" phrases={listPhrases(correctReviews)} />
		</SessionSummary>
	);
}
