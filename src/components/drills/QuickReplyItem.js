import { useQuickReply } from '../../hooks/drills/useQuickReply.js';
import AppButton from '../ui/AppButton.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import QuickReplyQuestion from './QuickReplyQuestion.js';
import QuickReplyResult from './QuickReplyResult.js';
import SelfCheckButtons from './SelfCheckButtons.js';

// Gender-neutral, because the phone does not report a voice's gender.
const COUNTERPART_NAMES = ['Sam', 'Alex', 'Jamie', 'Morgan', 'Taylor'];

function ResultFooter({ drill, quickReply }) {
	if (drill.result) {
		return (
			<>
				<AppButton label="Avanti" onPress={drill.advanceDrill} />
				<AppButton label="Rispondi di nuovo" variant="text" onPress={quickReply.clearReply} />
			</>
		);
	}
	if (quickReply.isEvaluating) {
		return (
			<>
				<AppButton label="Avanti" isDisabled />
				<AppButton label="Salta il controllo" variant="text" onPress={quickReply.clearEvaluation} />
			</>
		);
	}
	return <SelfCheckButtons question="Era pertinente e in inglese?" onGrade={quickReply.submitSelfCheck} />;
}

/** The current item of `drill`, the result of useDrillSession. */
export default function QuickReplyItem({ drill }) {
	const quickReply = useQuickReply(drill);
	const name = COUNTERPART_NAMES[drill.itemIndex % COUNTERPART_NAMES.length];

	if (quickReply.reply === null) {
		return (
			<QuickReplyQuestion
				name={name}
				prompt={drill.item.prompt}
				onReply={quickReply.submitReply}
				onNoReply={quickReply.submitSilence}
				onSelfCheck={quickReply.skipCapture}
			/>
		);
	}
	return (
		<ScrollScreen footer={<ResultFooter drill={drill} quickReply={quickReply} />}>
			<QuickReplyResult name={name} item={drill.item} quickReply={quickReply} />
		</ScrollScreen>
	);
}
