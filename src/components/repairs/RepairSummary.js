import { isCorrectGrade } from '../../domain/repairs/repairSession.js';
import { useDueSummary } from '../../hooks/repairs/useRepairQueue.js';
import { useToday } from '../../hooks/useClockValue.js';
import { describeNextReview } from '../../utils/repairMessages.js';
import ResultSummary from '../answer/ResultSummary.js';
import AppButton from '../ui/AppButton.js';
import PhraseSection from '../ui/PhraseSection.js';

function listPhrases(reviews) {
	return reviews.map(({ mistake }) => ({ english: mistake.native, italian: mistake.intentIt }));
}

/** `practiceTitle` is optional. `onPractise` receives the reviews to practise again. */
export default function RepairSummary({ reviews, practiceTitle, onPractise }) {
	const today = useToday();
	const { nextReviewDate } = useDueSummary();
	const correctReviews = reviews.filter((review) => isCorrectGrade(review.grade));
	const incorrectReviews = reviews.filter((review) => !isCorrectGrade(review.grade));
	const heading = reviews[0].card
		? { title: 'Ripasso finito', subtitle: describeNextReview(nextReviewDate, today) }
		: { title: 'Allenamento finito', subtitle: practiceTitle ?? 'Le date dei tuoi ripassi non cambiano' };

	const practiceButton = incorrectReviews.length > 0 && (
		<AppButton
			label={incorrectReviews.length === 1 ? 'Allena la frase da rivedere' : 'Allena le frasi da rivedere'}
			variant="text"
			onPress={() => onPractise(incorrectReviews)}
		/>
	);

	return (
		<ResultSummary
			{...heading}
			correctCount={correctReviews.length}
			itemCount={reviews.length}
			secondaryAction={practiceButton}
		>
			<PhraseSection title="Da rivedere" phrases={listPhrases(incorrectReviews)} />
			<PhraseSection title="Dette bene" phrases={listPhrases(correctReviews)} />
		</ResultSummary>
	);
}
