import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { getCall } from '../../domain/records/selectors.js';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { useAnswerCapture } from '../../hooks/audio/useAnswerCapture.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useRecords } from '../../hooks/useRecords.js';
import { layouts } from '../../styles/layouts.js';
import { useRepairStyles } from '../../styles/screens/repairs.js';
import AnswerControl from '../answer/AnswerControl.js';
import CaptureFailureBanner from '../answer/CaptureFailureBanner.js';
import PortraitColumn from '../answer/PortraitColumn.js';
import SelfCheckBanner from '../answer/SelfCheckBanner.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import PhraseRow from '../ui/PhraseRow.js';
import ScrollScreen from '../ui/ScrollScreen.js';

// The line cannot be played during capture, which would record it as the answer.
function ContextLine({ text, counterpartName, isCapturing }) {
	const caption = counterpartName ? `${getCounterpartFirstName({ counterpartName })} ti dice` : 'Ti dicono';

	return (
		<Card>
			<PhraseRow caption={caption} text={text} shouldAutoPlay isDisabled={isCapturing}>
				<AppText isEnglish>{text}</AppText>
			</PhraseRow>
		</Card>
	);
}

function IntentCard({ mistake, title }) {
	const styles = useRepairStyles();
	const intentVariant = useIsCompactLayout() ? 'heading' : 'title';
	const note = title ?? MISTAKE_CATEGORIES[mistake.category]?.label;

	return (
		<Card tone="accent" style={styles.intent}>
			<AppText variant="secondaryStrong" color="accent">
				Dillo in inglese
			</AppText>
			<AppText role="heading" variant={intentVariant} align="center">
				«{mistake.intentIt}»
			</AppText>
			{note && (
				<AppText variant="secondary" color="textMuted" align="center">
					{note}
				</AppText>
			)}
		</Card>
	);
}

/** Asks for the English of `mistake`. `title` and `counterpartName` are optional, and describe a practice. */
export default function RepairPrompt({ mistake, title, counterpartName, onAnswer, onSkip }) {
	const styles = useRepairStyles();
	const isCompactLayout = useIsCompactLayout();
	const speakerName = useRecords(getCall, mistake.callId)?.counterpartName ?? counterpartName;
	const answerCapture = useAnswerCapture();
	const skipAction = useAsyncAction(async () => {
		await answerCapture.cancelCapture();
		onSkip();
	});

	async function startCapture() {
		// A capture started while the previous one closes would stay open on the result.
		if (skipAction.isPending) {
			return;
		}
		const answer = await answerCapture.captureAnswer();
		if (answer.outcome === 'answered') {
			onAnswer(answer);
		}
	}

	const footer = (
		<>
			<AnswerControl answerCapture={answerCapture} onStart={startCapture} />
			<AppButton label="Non me lo ricordo" variant="text" onPress={skipAction.runAction} />
		</>
	);
	return (
		<ScrollScreen footer={footer}>
			<CaptureFailureBanner outcome={answerCapture.lastOutcome} />
			<PortraitColumn
				portrait={{ name: speakerName }}
				contentStyle={[layouts.stack, isCompactLayout && styles.compactPrompt]}
			>
				{Boolean(mistake.contextLine) && (
					<ContextLine
						text={mistake.contextLine}
						counterpartName={speakerName}
						isCapturing={answerCapture.status !== 'idle'}
					/>
				)}
				<IntentCard mistake={mistake} title={title} />
			</PortraitColumn>
			{answerCapture.selfCheckReason && <SelfCheckBanner reason={answerCapture.selfCheckReason} />}
		</ScrollScreen>
	);
}
