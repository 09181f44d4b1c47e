import { isCorrectGrade } from '../../domain/repairs/repairSession.js';
import { containsPhrase } from '../../domain/text/phraseSearch.js';
import { diffCorrection } from '../../domain/text/wordDiff.js';
import { useHasLargeText } from '../../hooks/ui/useLayout.js';
import AnswerVerdict from '../answer/AnswerVerdict.js';
import SelfCheckBanner from '../answer/SelfCheckBanner.js';
import AppButton from '../ui/AppButton.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import EqualColumns from '../ui/EqualColumns.js';
import MarkedPhrase from '../ui/MarkedPhrase.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import TipText from '../ui/TipText.js';
import AttemptPhrases from './AttemptPhrases.js';
import GradeControl from './GradeControl.js';

const SUCCESS = { icon: 'checkmark', tone: 'success' };
const WARNING = { icon: 'trending-up', tone: 'warning' };
const FAILURE = { icon: 'refresh', tone: 'danger' };

const PENDING_VERDICT = { isPending: true, title: 'Controlliamo…' };
const VERDICTS_BY_OUTCOME = {
	match: { ...SUCCESS, title: 'Esatto' },
	alternative: { ...SUCCESS, title: 'Giusto anche così' },
	nearMatch: { icon: 'search', tone: 'accent', title: 'Quasi uguale' },
	reworded: { icon: 'help', tone: 'accent', title: 'Con altre parole' },
	skipped: { icon: 'bulb', tone: 'accent', title: 'Ecco come si dice' },
	selfCheck: { icon: 'ear', tone: 'accent', title: 'L’hai detta così?' },
};
const VERDICTS_BY_OUTCOME_AND_GRADE = {
	incorrect: { again: { ...FAILURE, title: 'Non ancora' }, hard: { ...WARNING, title: 'Ci sei quasi' } },
	chosen: {
		again: { ...FAILURE, title: 'È da rifare' },
		hard: { ...WARNING, title: 'È stata difficile' },
		good: { ...SUCCESS, title: 'È andata bene' },
		easy: { ...SUCCESS, title: 'È stata facile' },
	},
};

function getVerdict({ outcome, grade }) {
	return VERDICTS_BY_OUTCOME[outcome] ?? VERDICTS_BY_OUTCOME_AND_GRADE[outcome][grade];
}

function OriginalMistake({ mistake: { said, native, explanationIt }, transcript }) {
	// A mistake that `transcript` repeats is already marked there.
	const isSaidShown = said !== null && !containsPhrase(transcript ?? '', said);
	if (!isSaidShown && explanationIt === null) {
		return null;
	}
	return (
		<Card>
			{isSaidShown && (
				<CaptionedText caption="L’errore da evitare">
					<MarkedPhrase parts={diffCorrection(said, native).saidParts} mark="removed" />
				</CaptionedText>
			)}
			{explanationIt !== null && <TipText text={explanationIt} />}
		</Card>
	);
}

function ResultActions({ review: { attempt, grade }, onRetry, onAdvance }) {
	const canRetry = grade !== null && (!isCorrectGrade(attempt.grade) || attempt.outcome === 'nearMatch');

	return (
		<EqualColumns>
			{canRetry && <AppButton label="Dilla di nuovo" variant="secondary" onPress={onRetry} />}
			<AppButton label="Avanti" isDisabled={grade === null} onPress={onAdvance} />
		</EqualColumns>
	);
}

export default function RepairResult({ review, isEvaluating, onChooseGrade, onRetry, onAdvance }) {
	const hasLargeText = useHasLargeText();
	const { card, mistake, attempt } = review;
	const hasEvaluationFailed = attempt.outcome === 'reworded' && !isEvaluating;
	const selfCheckReason = hasEvaluationFailed ? 'evaluationFailed' : attempt.selfCheckReason;

	const gradeControl = <GradeControl review={review} isEvaluating={isEvaluating} onSelect={onChooseGrade} />;
	// With large text the pinned grades would cover the phrases, so they scroll with the content.
	const footer = (
		<>
			{!hasLargeText && gradeControl}
			<ResultActions review={review} onRetry={onRetry} onAdvance={onAdvance} />
		</>
	);
	return (
		<ScrollScreen footer={footer}>
			<AnswerVerdict
				{...(isEvaluating ? PENDING_VERDICT : getVerdict(attempt))}
				subtitle={`«${mistake.intentIt}»`}
			/>
			<AttemptPhrases attempt={attempt} native={mistake.native} isSaved={card !== null} />
			{hasLargeText && gradeControl}
			{selfCheckReason && <SelfCheckBanner reason={selfCheckReason} />}
			<OriginalMistake mistake={mistake} transcript={attempt.transcript} />
		</ScrollScreen>
	);
}
