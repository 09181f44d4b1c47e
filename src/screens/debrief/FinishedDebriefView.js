import DebriefOverview from '../../components/debrief/DebriefOverview.js';
import DebriefTabs from '../../components/debrief/DebriefTabs.js';
import DebriefTopBar from '../../components/debrief/DebriefTopBar.js';
import PendingSpeechNotice from '../../components/debrief/PendingSpeechNotice.js';
import RepeatCallButtons from '../../components/debrief/RepeatCallButtons.js';
import ShareButton from '../../components/debrief/ShareButton.js';
import ScreenFrame from '../../components/ui/ScreenFrame.js';
import { listMistakes } from '../../domain/records/selectors.js';
import { useRecords } from '../../hooks/useRecords.js';

export default function FinishedDebriefView({ call, detail }) {
	const { debrief, scenario } = detail;
	const storedMistakes = useRecords(listMistakes);
	const mistakes = debrief.mistakeIds
		.map((id) => storedMistakes.find((mistake) => mistake.id === id))
		.filter((mistake) => mistake !== undefined);
	const shareButton = <ShareButton call={call} debrief={debrief} mistakes={mistakes} />;

	return (
		<ScreenFrame
			header={<DebriefTopBar call={call} trailing={shareButton} />}
			footer={<RepeatCallButtons scenario={scenario} />}
		>
			<DebriefTabs call={call} detail={detail} mistakes={mistakes}>
				<PendingSpeechNotice turns={detail.turns} />
				<DebriefOverview call={call} debrief={debrief} />
			</DebriefTabs>
		</ScreenFrame>
	);
}
