import PortraitMessage from '../answer/PortraitMessage.js';
import StartCallButton from '../scenario/StartCallButton.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import OfflineBanner from '../ui/OfflineBanner.js';
import ScreenTitle from '../ui/ScreenTitle.js';
import ScrollScreen from '../ui/ScrollScreen.js';

const STEPS = [
	{
		icon: 'call',
		tone: 'accent',
		title: 'Fai una call',
		description: 'Il debrief trova le frasi da correggere',
	},
	{ icon: 'mic', tone: 'violet', title: 'Ridille a voce', description: 'Dal giorno dopo, in pochi minuti' },
	{ icon: 'repeat', tone: 'success', title: 'Falle tue', description: 'Più le sai, meno spesso tornano' },
];

export default function NoPhrasesMessage() {
	return (
		<ScrollScreen footer={<StartCallButton />}>
			<ScreenTitle title="Ripassi" />
			<OfflineBanner />
			<PortraitMessage
				gesture="handPhone"
				title="Ancora nessuna frase"
				description="Qui ritrovi le frasi che salvi, finché non ti vengono naturali."
			/>
			<ListGroup>
				{STEPS.map(({ icon, tone, ...text }) => (
					<ListRow key={icon} leading={<IconBadge icon={icon} tone={tone} />} {...text} />
				))}
			</ListGroup>
		</ScrollScreen>
	);
}
