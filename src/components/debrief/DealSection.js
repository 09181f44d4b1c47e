import { listJudgedTerms } from '../../domain/debrief/strategy.js';
import { describeTermResult, getCounterpartLimitCaption } from '../../utils/debriefMessages.js';
import { formatAmount } from '../../utils/termMessages.js';
import CheckRow from '../answer/CheckRow.js';
import AppText from '../ui/AppText.js';
import ComparisonTable from '../ui/ComparisonTable.js';
import ListSection from '../ui/ListSection.js';
import PortraitCard from './PortraitCard.js';

const AGREED_VALUE_MARKS = {
	met: { symbol: '✓', color: 'success' },
	outsideLimit: { symbol: '✗', color: 'danger' },
};
const CHECK_STATUSES = { met: 'passed', missed: 'failed', notDiscussed: 'neutral' };

function buildResultCell(term) {
	const resultText = describeTermResult(term);
	if (term.agreedValue === null) {
		return { text: resultText, color: 'textMuted' };
	}
	const { symbol, color } = AGREED_VALUE_MARKS[term.status];
	return {
		text: `${symbol}\u00A0${formatAmount(term.agreedValue, term.unit)}`,
		spokenText: resultText,
		color,
	};
}

function buildAmountRow(term) {
	return {
		label: term.labelIt,
		cells: [{ text: formatAmount(term.limit, term.unit) }, buildResultCell(term)],
	};
}

/** Each term of the scenario against its result, then what the counterpart would have accepted. */
export default function DealSection({ detail }) {
	const { counterpartLimitIt } = detail.debrief;
	const terms = listJudgedTerms(detail);
	const amountTerms = terms.filter((term) => term.unit !== null);
	const talkingPoints = terms.filter((term) => term.unit === null);

	return (
		<>
			{amountTerms.length > 0 && (
				<ComparisonTable columnTitles={['Il tuo limite', 'Accordo']} rows={amountTerms.map(buildAmountRow)} />
			)}
			<ListSection title="Che cosa volevi ottenere">
				{talkingPoints.map((term, index) => (
					<CheckRow
						key={index}
						status={CHECK_STATUSES[term.status]}
						title={`${term.labelIt}: ${describeTermResult(term)}`}
						description={term.noteIt ?? term.detailIt}
					/>
				))}
			</ListSection>
			{counterpartLimitIt && (
				<PortraitCard name={detail.scenario.counterpartName} tone="warning">
					<AppText variant="caption" color="warning">
						{getCounterpartLimitCaption(detail.scenario)}
					</AppText>
					<AppText variant="bodyStrong">«{counterpartLimitIt}»</AppText>
				</PortraitCard>
			)}
		</>
	);
}
