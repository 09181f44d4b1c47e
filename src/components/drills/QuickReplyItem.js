import { useState } from 'react';
import { gradeQuickReply } from '../../domain/drills/quickReply.js';
import { formatSeconds } from '../../utils/formatNumber.js';
import AnswerVerdict from '../answer/AnswerVerdict.js';
import AppButton from '../ui/AppButton.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import QuickReplyComparison from './QuickReplyComparison.js';
import QuickReplyQuestion from './QuickReplyQuestion.js';
import SelfCheckView from './SelfCheckView.js';

const EMPTY_REPLY = { latencyMs: null, transcript: null, selfCheckReason: null };

const VERDICTS = {
	correct: { icon: 'flash', tone: 'success', title: 'In tempo' },
	tooShort: { icon: 'chatbubble-ellipses', tone: 'warning', title: 'Di’ almeno tre parole' },
	tooLate: { icon: 'timer', tone: 'warning', title: 'Un attimo tardi' },
	noAnswer: { icon: 'timer', tone: 'warning', title: 'Nessuna risposta' },
};

function describeLatency(latencyMs) {
	return latencyMs === null
		? 'Prova la risposta modello ad alta voce.'
		: `Hai risposto in ${formatSeconds(latencyMs)}`;
}

export default function QuickReplyItem({ session }) {
	const { item, result, recordResult, advanceSession, recordResultAndAdvance } = session;
	const [ungradedReply, setUngradedReply] = useState(null);

	function gradeReply(reply) {
		const grade = gradeQuickReply(reply);
		if (grade === 'needsSelfCheck') {
			setUngradedReply(reply);
		} else {
			recordResult({ ...reply, grade, isCorrect: grade === 'correct' });
		}
	}

	if (result) {
		return (
			<ScrollScreen footer={<AppButton label="Avanti" onPress={advanceSession} />}>
				<AnswerVerdict {...VERDICTS[result.grade]} subtitle={describeLatency(result.latencyMs)} />
				<QuickReplyComparison item={item} transcript={result.transcript} />
			</ScrollScreen>
		);
	}
	if (ungradedReply) {
		const { latencyMs, selfCheckReason } = ungradedReply;
		return (
			<SelfCheckView
				subtitle={describeLatency(latencyMs)}
				question="Hai risposto con almeno tre parole?"
				reason={selfCheckReason}
				onGrade={(isCorrect) => recordResultAndAdvance({ isCorrect, latencyMs })}
			>
				<QuickReplyComparison item={item} />
			</SelfCheckView>
		);
	}
	return (
		<QuickReplyQuestion
			prompt={item.prompt}
			onReply={gradeReply}
			onNoReply={() => gradeReply(EMPTY_REPLY)}
			onSelfCheck={() => setUngradedReply(EMPTY_REPLY)}
		/>
	);
}
