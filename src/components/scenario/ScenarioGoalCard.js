import { layouts } from '../../styles/layouts.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';

export default function ScenarioGoalCard({ scenario }) {
	return (
		<Card style={layouts.textStack}>
			<AppText variant="caption" color="textMuted">
				Il tuo obiettivo
			</AppText>
			<AppText variant="label">{scenario.userGoal}</AppText>
			<AppText variant="secondary" color="textMuted">
				{scenario.situationIt}
			</AppText>
		</Card>
	);
}
