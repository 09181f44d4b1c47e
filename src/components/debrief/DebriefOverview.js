import { CALL_TYPES } from '../../../constants/callTypes.js';
import { hasEnoughWords, MIN_SCORED_WORD_COUNT } from '../../domain/debrief/score.js';
import AppText from '../ui/AppText.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import CallMetrics from './CallMetrics.js';
import ScoreSummary from './ScoreSummary.js';

const FEW_WORDS_MESSAGE = `Hai detto meno di ${MIN_SCORED_WORD_COUNT} parole: troppo poche per valutare precisione e fluidità. Questa call non conta per livello e grafici.`;

function DifficultyChangeBanner({ call, newDifficulty }) {
	const levelText = `al livello ${newDifficulty} in ${CALL_TYPES[call.callType].label}`;

	return newDifficulty > call.difficulty ? (
		<NoticeBanner icon="trending-up" tone="success" message={`Sali ${levelText}`} />
	) : (
		<NoticeBanner icon="trending-down" message={`Torni ${levelText}, per ritrovare il ritmo`} />
	);
}

export default function DebriefOverview({ call, debrief }) {
	return (
		<>
			<ScoreSummary debrief={debrief} />
			{debrief.newDifficulty !== null && (
				<DifficultyChangeBanner call={call} newDifficulty={debrief.newDifficulty} />
			)}
			{!hasEnoughWords(call.metrics) && (
				<NoticeBanner icon="information-circle" tone="warning" message={FEW_WORDS_MESSAGE} />
			)}
			<AppText variant="secondary">{debrief.summaryIt}</AppText>
			<CallMetrics call={call} />
		</>
	);
}
