import DebriefHero from '../../components/debrief/DebriefHero.js';
import DebriefTopBar from '../../components/debrief/DebriefTopBar.js';
import RepeatCallButtons from '../../components/debrief/RepeatCallButtons.js';
import TranscriptList from '../../components/debrief/TranscriptList.js';
import IconBadge from '../../components/ui/IconBadge.js';
import ScreenFrame from '../../components/ui/ScreenFrame.js';
import { MIN_DEBRIEF_DURATION_MS } from '../../domain/call/callRules.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { formatCount } from '../../utils/formatNumber.js';

const MIN_DURATION_MESSAGE = `Per il debrief servono almeno ${MIN_DEBRIEF_DURATION_MS / MINUTE_MS} minuti.`;

const ABANDONED_REASON = { icon: 'timer-outline', tone: 'accent', title: 'Call troppo breve' };
const FAILED_REASON = { icon: 'cloud-offline', tone: 'warning', title: 'È caduta la linea' };

/** A call that ended or failed too early to have a debrief. */
export default function ShortCallView({ call, detail }) {
	const { icon, tone, title } = call.status === 'failed' ? FAILED_REASON : ABANDONED_REASON;

	return (
		<ScreenFrame
			header={<DebriefTopBar call={call} title="La tua call" />}
			footer={<RepeatCallButtons scenario={detail.scenario} />}
		>
			<TranscriptList detail={detail}>
				<DebriefHero
					illustration={<IconBadge icon={icon} tone={tone} size={72} />}
					title={title}
					description={`La call è durata ${formatCount(call.durationSec, 'secondo', 'secondi')}. ${MIN_DURATION_MESSAGE}`}
				/>
			</TranscriptList>
		</ScreenFrame>
	);
}
