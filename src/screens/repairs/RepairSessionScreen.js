import CaptureFailureBanner from '../../components/answer/CaptureFailureBanner.js';
import SelfCheckBanner from '../../components/answer/SelfCheckBanner.js';
import GradePicker from '../../components/repairs/GradePicker.js';
import PromptActions from '../../components/repairs/PromptActions.js';
import RepairPrompt from '../../components/repairs/RepairPrompt.js';
import RepairResult from '../../components/repairs/RepairResult.js';
import RepairSummary from '../../components/repairs/RepairSummary.js';
import ResultActions from '../../components/repairs/ResultActions.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import StatusScreen from '../../components/ui/StatusScreen.js';
import StepBar from '../../components/ui/StepBar.js';
import { useAnswerCapture } from '../../hooks/audio/useAnswerCapture.js';
import { useRepairSession } from '../../hooks/repairs/useRepairSession.js';
import { useHasLargeText } from '../../hooks/ui/useHasLargeText.js';

export default function RepairSessionScreen({ route }) {
	const mistakeIds = route.params?.mistakeIds;
	const isPractice = mistakeIds !== undefined;
	const { reviews, review, reviewIndex, ...session } = useRepairSession(mistakeIds);
	const answerCapture = useAnswerCapture();
	const hasLargeText = useHasLargeText();

	if (reviews.length === 0) {
		return (
			<StatusScreen
				icon="checkmark-done"
				tone="success"
				title="Niente da ripassare"
				description="Per ora non ci sono frasi da ridire."
				dismissLabel="Torna indietro"
			/>
		);
	}
	if (review === null) {
		return <RepairSummary reviews={reviews} isPractice={isPractice} />;
	}

	const header = <StepBar exitType="close" stepNumber={reviewIndex + 1} stepCount={reviews.length} />;
	if (review.answer === null) {
		const promptFooter = (
			<PromptActions
				answerCapture={answerCapture}
				onAnswer={session.submitAnswer}
				onSkip={session.skipAnswer}
			/>
		);
		return (
			<ScrollScreen header={header} footer={promptFooter} contentKey="prompt">
				<CaptureFailureBanner outcome={answerCapture.lastOutcome} />
				<RepairPrompt mistake={review.mistake} isCapturing={answerCapture.status !== 'idle'} />
				{answerCapture.selfCheckReason && <SelfCheckBanner reason={answerCapture.selfCheckReason} />}
			</ScrollScreen>
		);
	}

	const gradePicker = (
		<GradePicker review={review} hasTwoColumns={hasLargeText} onSelect={session.selectGrade} />
	);
	const resultActions = (
		<ResultActions review={review} onRetry={session.retryReview} onAdvance={session.advanceSession} />
	);
	// With large text the grades scroll with the content. A self-check needs a grade, so its actions follow them.
	const areActionsPinned = !hasLargeText || Boolean(review.answer.proposedGrade);
	const resultFooter = areActionsPinned && (
		<>
			{!hasLargeText && gradePicker}
			{resultActions}
		</>
	);
	return (
		<ScrollScreen header={header} footer={resultFooter} contentKey="result">
			<RepairResult mistake={review.mistake} answer={review.answer} />
			{hasLargeText && gradePicker}
			{!areActionsPinned && resultActions}
		</ScrollScreen>
	);
}
