import { DRILL_MODES } from '../../../constants/drillModes.js';
import { ANSWER_WINDOW_MS } from '../../domain/drills/quickReply.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import AppButton from '../ui/AppButton.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import StatusMessage from '../ui/StatusMessage.js';
import TopBar from '../ui/TopBar.js';

export default function QuickReplyIntro({ onStart }) {
	const { label, icon, tone } = DRILL_MODES.quickReply;
	const iconSize = useIsCompactLayout() ? 48 : 96;

	return (
		<ScrollScreen
			header={<TopBar exitType="close" />}
			footer={<AppButton label="Inizia" onPress={onStart} />}
		>
			<StatusMessage
				icon={icon}
				iconSize={iconSize}
				tone={tone}
				title={label}
				description="Conta la prontezza, non la frase perfetta."
			/>
			<ListGroup>
				<ListRow
					leading={<IconBadge icon="volume-high" />}
					title="Ascolta il cliente"
					description="Una battuta, come in call."
				/>
				<ListRow
					leading={<IconBadge icon="timer" tone="violet" />}
					title={`Parti entro ${ANSWER_WINDOW_MS / SECOND_MS} secondi`}
					description="Bastano tre parole."
				/>
				<ListRow
					leading={<IconBadge icon="bulb" tone="success" />}
					title="Confronta"
					description="Con una risposta modello."
				/>
			</ListGroup>
		</ScrollScreen>
	);
}
