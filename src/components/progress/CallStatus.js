import { View } from 'react-native';
import { useDebriefRequests } from '../../context/DebriefRequestsContext.js';
import { isAwaitingDebrief } from '../../domain/debrief/callRecords.js';
import { getScoreTone } from '../../utils/scoreTone.js';
import AppText from '../ui/AppText.js';
import Tag from '../ui/Tag.js';

export default function CallStatus({ call }) {
	const request = useDebriefRequests().requestsByCallId[call.id];

	if (call.status === 'done') {
		return (
			// React Native would otherwise flatten this view and drop its label.
			<View collapsable={false} aria-label={`Punteggio ${call.score}`}>
				<Tag label={call.score} tone={getScoreTone(call.score)} />
			</View>
		);
	}
	if (request?.isPending) {
		return <Tag label="In analisi" tone="violet" />;
	}
	if (isAwaitingDebrief(call)) {
		return <Tag label={request?.error ? 'Riprova' : 'Analizza'} tone="warning" />;
	}
	return (
		<AppText variant="caption" color="textMuted">
			{call.status === 'abandoned' ? 'Troppo breve' : 'Interrotta'}
		</AppText>
	);
}
