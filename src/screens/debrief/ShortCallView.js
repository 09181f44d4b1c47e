import DebriefHero, { HERO_ILLUSTRATION_SIZE } from '../../components/debrief/DebriefHero.js';
import RepeatCallButton from '../../components/debrief/RepeatCallButton.js';
import TranscriptList from '../../components/debrief/TranscriptList.js';
import Portrait from '../../components/ui/Portrait.js';
import ScreenFrame from '../../components/ui/ScreenFrame.js';
import TopBar from '../../components/ui/TopBar.js';
import { describeShortCall } from '../../utils/debriefMessages.js';

const ABANDONED_REASON = { mood: 'friendly', tone: 'accent', title: 'Call troppo breve' };
const FAILED_REASON = { mood: 'neutral', tone: 'warning', title: 'È caduta la linea' };

/** A call that ended or failed too early to have a debrief. */
export default function ShortCallView({ callRecord, detail }) {
	const { mood, tone, title } = callRecord.status === 'failed' ? FAILED_REASON : ABANDONED_REASON;

	return (
		<ScreenFrame
			header={<TopBar exitType="close" title={callRecord.title} />}
			footer={<RepeatCallButton scenario={detail.scenario} />}
		>
			<TranscriptList detail={detail}>
				<DebriefHero
					tone={tone}
					illustration={
						<Portrait
							name={detail.scenario.counterpartName}
							size={HERO_ILLUSTRATION_SIZE}
							mood={mood}
							gesture="handPhone"
						/>
					}
					title={title}
					description={describeShortCall(callRecord)}
				/>
			</TranscriptList>
		</ScreenFrame>
	);
}
