import { useState } from 'react';
import DrillFrame from '../../components/drills/DrillFrame.js';
import DrillSummary from '../../components/drills/DrillSummary.js';
import QuickReplyIntro from '../../components/drills/QuickReplyIntro.js';
import QuickReplyItem from '../../components/drills/QuickReplyItem.js';
import { useDrillSession } from '../../hooks/drills/useDrillSession.js';
import { formatSeconds } from '../../utils/formatNumber.js';

function describeItem({ prompt, modelAnswer }) {
	return { english: modelAnswer, italian: `In risposta a «${prompt}»` };
}

function QuickReplySession() {
	const session = useDrillSession('quickReply');

	if (session.record) {
		const { avgLatencyMs } = session.record;
		const detail = avgLatencyMs === null ? null : `${formatSeconds(avgLatencyMs)} in media`;
		return <DrillSummary session={session} detail={detail} describeItem={describeItem} />;
	}
	return (
		<DrillFrame session={session}>
			<QuickReplyItem session={session} />
		</DrillFrame>
	);
}

export default function QuickReplyScreen() {
	const [hasStarted, setHasStarted] = useState(false);

	return hasStarted ? <QuickReplySession /> : <QuickReplyIntro onStart={() => setHasStarted(true)} />;
}
