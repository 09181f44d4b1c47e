import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { formatAnalysis } from '../../utils/debriefMessages.js';
import ReportButton from '../report/ReportButton.js';
import AppText from '../ui/AppText.js';

export default function AiDisclosure({ debrief, mistakes }) {
	return (
		<View style={layouts.row}>
			<AppText variant="caption" color="textMuted" style={layouts.fill}>
				Il debrief è generato dall’AI, che può sbagliare. Se qualcosa non va, segnalacelo.
			</AppText>
			<ReportButton
				label="Segnala questo debrief"
				contentType="debrief"
				content={formatAnalysis({ debrief, mistakes })}
			/>
		</View>
	);
}
