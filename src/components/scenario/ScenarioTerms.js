import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';
import { formatAmount, TERM_KIND_LABELS } from '../../utils/termMessages.js';
import AppText from '../ui/AppText.js';
import CaptionedText from '../ui/CaptionedText.js';
import ComparisonTable from '../ui/ComparisonTable.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';

const BADGES_BY_TERM_KIND = {
	findOut: { icon: 'search', tone: 'success' },
	getAcross: { icon: 'megaphone', tone: 'violet' },
};

function buildAmountRow({ labelIt, target, limit, unit }) {
	return { label: labelIt, cells: [target, limit].map((value) => ({ text: formatAmount(value, unit) })) };
}

/** The `terms` of a scenario: a table of targets and limits, then what to find out or get across. */
export default function ScenarioTerms({ terms }) {
	const styles = useScenarioStyles();
	const amountTerms = terms.filter((term) => term.unit !== null);
	const talkingPoints = terms.filter((term) => term.unit === null);

	return (
		<>
			{amountTerms.length > 0 && (
				<ComparisonTable columnTitles={['Punti a', 'Il tuo limite']} rows={amountTerms.map(buildAmountRow)} />
			)}
			{talkingPoints.length > 0 && (
				<ListGroup>
					{talkingPoints.map(({ kind, labelIt, detailIt }, index) => (
						<View key={index} accessible style={styles.listRow}>
							<IconBadge {...BADGES_BY_TERM_KIND[kind]} size={38} />
							<CaptionedText caption={`${TERM_KIND_LABELS[kind]} · ${labelIt}`} style={layouts.fill}>
								<AppText variant="secondaryStrong">{detailIt}</AppText>
							</CaptionedText>
						</View>
					))}
				</ListGroup>
			)}
		</>
	);
}
