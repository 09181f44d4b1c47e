import { useState } from 'react';
import { DRILL_MODES } from '../../../constants/drillModes.js';
import DrillFrame from '../../components/drills/DrillFrame.js';
import DrillHero from '../../components/drills/DrillHero.js';
import QuickReplyItem from '../../components/drills/QuickReplyItem.js';
import AppButton from '../../components/ui/AppButton.js';
import IconBadge from '../../components/ui/IconBadge.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListRow from '../../components/ui/ListRow.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { ANSWER_WINDOW_MS } from '../../domain/drills/quickReply.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useDrillSession } from '../../hooks/drills/useDrillSession.js';
import { formatSeconds } from '../../utils/formatNumber.js';

function QuickReplyIntro({ onStart }) {
	const { label, tone } = DRILL_MODES.quickReply;

	return (
		<ScrollScreen
			header={<TopBar exitType="close" />}
			footer={<AppButton label="Inizia" onPress={onStart} />}
		>
			<DrillHero
				tone={tone}
				portrait={{ gesture: 'handPhone' }}
				title={label}
				subtitle="Conta la prontezza, non la frase perfetta."
			/>
			<ListGroup>
				<ListRow
					leading={<IconBadge icon="volume-high" />}
					title="Ascolta il cliente"
					description="Senza testo, come al telefono."
				/>
				<ListRow
					leading={<IconBadge icon="timer" tone="violet" />}
					title={`Parti entro ${ANSWER_WINDOW_MS / SECOND_MS} secondi`}
					description="Bastano poche parole."
				/>
				<ListRow
					leading={<IconBadge icon="bulb" tone="success" />}
					title="Guarda com’è andata"
					description="Con un esempio e un consiglio."
				/>
			</ListGroup>
		</ScrollScreen>
	);
}

function describeItem({ prompt, modelAnswer }) {
	return { english: modelAnswer, italian: `In risposta a «${prompt}»` };
}

function describeLatency({ drillSession: { avgLatencyMs } }) {
	return avgLatencyMs === null ? null : `${formatSeconds(avgLatencyMs)} in media`;
}

function QuickReplyDrill() {
	const drill = useDrillSession('quickReply');

	return (
		<DrillFrame drill={drill} describeDrill={describeLatency} describeItem={describeItem}>
			<QuickReplyItem drill={drill} />
		</DrillFrame>
	);
}

export default function QuickReplyScreen() {
	const [hasStarted, setHasStarted] = useState(false);

	return hasStarted ? <QuickReplyDrill /> : <QuickReplyIntro onStart={() => setHasStarted(true)} />;
}
