import { DRILL_MODES } from '../../../constants/drillModes.js';
import { formatCount } from '../../utils/formatNumber.js';
import ResultSummary from '../answer/ResultSummary.js';
import StepFrame from '../answer/StepFrame.js';
import AppButton from '../ui/AppButton.js';
import PhraseSection from '../ui/PhraseSection.js';
import TipText from '../ui/TipText.js';

const MIN_HIGH_SCORE = 8;
const MIN_MEDIUM_SCORE = 5;
const HIGH_SCORE_TITLES = { quickReply: 'Che prontezza', chunk: 'Ti vengono naturali', ear: 'Hai orecchio' };

function getSummaryTitle({ mode, correct }) {
	if (correct >= MIN_HIGH_SCORE) {
		return HIGH_SCORE_TITLES[mode];
	}
	return correct >= MIN_MEDIUM_SCORE ? 'Ci sei quasi' : 'Un passo alla volta';
}

function DrillSummary({ drill, describeDrill, describeItem }) {
	const { drillSession, items, results, restartDrill } = drill;
	const missedItems = items.filter((_, index) => !results[index].isCorrect);
	const selfCheckedCount = results.filter((result) => result.isSelfChecked).length;
	const details = [
		DRILL_MODES[drillSession.mode].label,
		describeDrill?.(drill),
		selfCheckedCount > 0 && formatCount(selfCheckedCount, 'valutata da te', 'valutate da te'),
	];

	return (
		<ResultSummary
			correctCount={drillSession.correct}
			itemCount={drillSession.items}
			title={getSummaryTitle(drillSession)}
			subtitle={details.filter(Boolean).join(' · ')}
			secondaryAction={
				<AppButton label={`Altre ${drillSession.items} frasi`} variant="text" onPress={restartDrill} />
			}
		>
			{missedItems.length === 0 ? (
				<PhraseSection title="Le frasi di questo giro" phrases={items.map(describeItem)} />
			) : (
				<>
					<PhraseSection title="Da rivedere" phrases={missedItems.map(describeItem)} />
					<TipText text="Quello che sbagli torna nei prossimi allenamenti." />
				</>
			)}
		</ResultSummary>
	);
}

/**
 * Shows the progress of `drill`, the result of useDrillSession, and remounts `children` for each item. After the
 * last item it shows the summary: `describeItem(item)` returns a phrase of PhraseSection, and the optional
 * `describeDrill(drill)` returns a detail for the subtitle, or null.
 */
export default function DrillFrame({ drill, describeDrill, describeItem, children }) {
	if (drill.drillSession) {
		return <DrillSummary drill={drill} describeDrill={describeDrill} describeItem={describeItem} />;
	}
	return (
		<StepFrame stepNumber={drill.itemIndex + 1} stepCount={drill.items.length} contentKey={drill.item.id}>
			{children}
		</StepFrame>
	);
}
