import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { getPeriodStartDate } from '../../domain/progress/period.js';
import { getSummaryEndDate, summarizeWeek } from '../../domain/progress/week.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { useProfile } from '../../hooks/useProfile.js';
import { layouts } from '../../styles/layouts.js';
import { useHomeStyles } from '../../styles/screens/home.js';
import { formatShortDate, prefixArticle } from '../../utils/formatDate.js';
import { capitalizeText } from '../../utils/formatText.js';
import { describeComparison } from '../../utils/progressMessages.js';
import TotalsRow from '../progress/TotalsRow.js';
import Card from '../ui/Card.js';
import IconButton from '../ui/IconButton.js';
import ListRow from '../ui/ListRow.js';
import RowText from '../ui/RowText.js';

/** "Dal 4 gen al 10 gen" */
function formatPeriod(period) {
	const startText = prefixArticle('dal', formatShortDate(getPeriodStartDate(period)));
	return capitalizeText(`${startText} ${prefixArticle('al', formatShortDate(period.endDate))}`);
}

function describeWeek({ comparison, bestCall }, today) {
	if (comparison) {
		return describeComparison(comparison, today);
	}
	return bestCall
		? { title: `Punteggio migliore: ${bestCall.score}`, description: bestCall.title }
		: { title: 'Guarda i tuoi progressi' };
}

/** Sums up the week on Mondays and before the trial ends, until the user closes it. It needs a profile. */
export default function WeeklySummaryCard({ activityRecords, today }) {
	const styles = useHomeStyles();
	const navigation = useNavigation();
	const { profile, saveProfile } = useProfile();
	const { entitlement } = useEntitlement().subscription;
	const endDate = useClockValue(
		(nowMs) => getSummaryEndDate({ entitlement, dismissedOn: profile.weeklySummaryDismissedOn, nowMs }),
		MINUTE_MS
	);
	const summary = endDate && summarizeWeek(activityRecords, endDate);

	if (!summary) {
		return null;
	}
	return (
		<Card tone="accent">
			<View style={layouts.row}>
				<RowText
					title={endDate === today ? 'La tua settimana' : 'La settimana scorsa'}
					description={formatPeriod(summary.period)}
				/>
				<IconButton
					icon="close"
					label="Chiudi il riepilogo"
					size={20}
					color="textMuted"
					onPress={() => saveProfile({ weeklySummaryDismissedOn: today })}
					style={styles.summaryCloseButton}
				/>
			</View>
			<TotalsRow
				summary={summary}
				phraseTotal={{ count: summary.reviewCount, singular: 'ripasso', plural: 'ripassi' }}
			/>
			<View style={styles.summaryHighlight}>
				<ListRow {...describeWeek(summary, today)} onPress={() => navigation.navigate('Progress')} />
			</View>
		</Card>
	);
}
