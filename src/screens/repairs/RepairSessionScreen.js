import PortraitMessage from '../../components/answer/PortraitMessage.js';
import StepFrame from '../../components/answer/StepFrame.js';
import RepairPrompt from '../../components/repairs/RepairPrompt.js';
import RepairResult from '../../components/repairs/RepairResult.js';
import RepairSummary from '../../components/repairs/RepairSummary.js';
import AppButton from '../../components/ui/AppButton.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { useRepairSession } from '../../hooks/repairs/useRepairSession.js';

/**
 * Without params it reviews the due cards. With `{ mistakeIds?, phrases?, title?, counterpartName? }` it practises
 * those mistakes, then those phrases (`[{ native, intentIt, contextLine? }]`), and changes no card.
 */
export default function RepairSessionScreen({ navigation, route }) {
	const practice = route.params;
	const { reviews, review, reviewIndex, ...repairSession } = useRepairSession(practice);

	if (reviews.length === 0) {
		return (
			<ScrollScreen
				header={<TopBar exitType="close" />}
				footer={<AppButton label="Torna indietro" onPress={navigation.goBack} />}
			>
				<PortraitMessage title="Niente da ripassare" description="Per ora non ci sono frasi da ridire." />
			</ScrollScreen>
		);
	}
	if (review === null) {
		return (
			<RepairSummary
				reviews={reviews}
				practiceTitle={practice?.title}
				onPractise={repairSession.startPractice}
			/>
		);
	}

	return (
		<StepFrame stepNumber={reviewIndex + 1} stepCount={reviews.length} contentKey={reviewIndex}>
			{review.attempt === null ? (
				<RepairPrompt
					mistake={review.mistake}
					title={practice?.title}
					counterpartName={practice?.counterpartName}
					onAnswer={repairSession.submitAnswer}
					onSkip={repairSession.skipAnswer}
				/>
			) : (
				<RepairResult
					review={review}
					isEvaluating={repairSession.isEvaluating}
					onChooseGrade={repairSession.chooseGrade}
					onRetry={repairSession.retryReview}
					onAdvance={repairSession.advanceReview}
				/>
			)}
		</StepFrame>
	);
}
