import AnswerVerdict from '../answer/AnswerVerdict.js';
import SelfCheckBanner from '../answer/SelfCheckBanner.js';
import CorrectionCard from './CorrectionCard.js';

const VERDICTS = {
	good: { icon: 'checkmark', tone: 'success', title: 'Esatto' },
	hard: { icon: 'trending-up', tone: 'warning', title: 'Ci sei quasi' },
	again: { icon: 'refresh', tone: 'danger', title: 'Non ancora' },
	skipped: { icon: 'bulb', tone: 'accent', title: 'Ecco come si dice' },
	selfCheck: { icon: 'ear', tone: 'accent', title: 'L’hai detta così?' },
};

function getVerdict({ transcript, selfCheckReason, proposedGrade }) {
	if (selfCheckReason) {
		return VERDICTS.selfCheck;
	}
	return transcript === '' ? VERDICTS.skipped : VERDICTS[proposedGrade];
}

export default function RepairResult({ mistake, answer }) {
	return (
		<>
			<AnswerVerdict {...getVerdict(answer)} subtitle={`«${mistake.intentIt}»`} />
			<CorrectionCard
				mistake={mistake}
				transcript={answer.transcript}
				shouldAutoPlay={answer.proposedGrade !== 'good'}
			/>
			{answer.selfCheckReason && <SelfCheckBanner reason={answer.selfCheckReason} />}
		</>
	);
}
