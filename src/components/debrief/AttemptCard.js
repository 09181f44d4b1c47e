import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { formatSeconds } from '../../utils/formatNumber.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import Tag from '../ui/Tag.js';

const TRENDS = {
	better: { icon: 'arrow-down', color: 'success', description: 'meglio che in call' },
	worse: { icon: 'arrow-up', color: 'warning', description: 'peggio che in call' },
};

function getHesitationLabel(count, areFillersCounted) {
	const [singular, plural] = areFillersCounted
		? ['esitazione', 'esitazioni']
		: ['pausa lunga', 'pause lunghe'];
	return count === 1 ? singular : plural;
}

function AttemptMetric({ value, label, trend }) {
	const change = TRENDS[trend];

	return (
		<View accessible aria-label={change ? `${value} ${label}, ${change.description}` : `${value} ${label}`}>
			<View style={layouts.tightRow}>
				<AppText variant="metric" color={change?.color}>
					{value}
				</AppText>
				{change && <AppIcon name={change.icon} size={18} color={change.color} />}
			</View>
			<AppText variant="caption" color="textMuted">
				{label}
			</AppText>
		</View>
	);
}

/** One side of compareAttempts. `children` shows its words. */
export default function AttemptCard({ title, tone, attempt, trends, areFillersCounted, children }) {
	return (
		<Card style={layouts.grow}>
			<View style={layouts.row}>
				<Tag label={title} tone={tone} />
			</View>
			<AttemptMetric
				value={formatSeconds(attempt.latencyMs)}
				label="per rispondere"
				trend={trends?.latencyMs}
			/>
			<AttemptMetric
				value={attempt.hesitations}
				label={getHesitationLabel(attempt.hesitations, areFillersCounted)}
				trend={trends?.hesitations}
			/>
			<Divider />
			{children}
		</Card>
	);
}
