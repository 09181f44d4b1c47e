import { View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/ui/useLayout.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import { capitalizeText } from '../../utils/formatText.js';
import { formatAmount } from '../../utils/termMessages.js';
import AppText from '../ui/AppText.js';
import ScalePressable from '../ui/ScalePressable.js';

const CAPTIONS_BY_TERM_KIND = { findOut: 'Scopri', getAcross: 'Fai capire' };
const UNIT_ABBREVIATIONS = { giorni: 'gg', settimane: 'sett.' };

function abbreviateUnits(text) {
	return text.replace(/ (giorni|settimane)/, (_, noun) => `\u00A0${UNIT_ABBREVIATIONS[noun]}`);
}

function describeTerm({ labelIt, kind, limit, unit }) {
	if (unit === null) {
		return { caption: CAPTIONS_BY_TERM_KIND[kind], text: labelIt };
	}
	const text = `${kind} ${formatAmount(limit, unit)}`;
	return { caption: labelIt, text, shortText: abbreviateUnits(text) };
}

function TermChip({ caption, text, shortText = text, onPress }) {
	const styles = useCallStyles();
	const isNarrowLayout = useIsNarrowLayout();

	return (
		<ScalePressable
			aria-label={`${caption}: ${text}`}
			onPress={onPress}
			style={[styles.term, isNarrowLayout && styles.narrowTerm]}
		>
			<AppText
				variant="caption"
				color="textMuted"
				numberOfLines={1}
				maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			>
				{caption}
			</AppText>
			<AppText
				variant={isNarrowLayout ? 'captionStrong' : 'secondaryStrong'}
				maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			>
				{shortText}
			</AppText>
		</ScalePressable>
	);
}

/** The user's limits, or what to find out and get across. A scenario without terms shows its goal. */
export default function CallTerms({ scenario, onPress }) {
	const styles = useCallStyles();
	const { terms, goalSummary } = scenario;
	const chips =
		terms.length > 0
			? terms.map(describeTerm)
			: [{ caption: 'Obiettivo', text: capitalizeText(goalSummary) }];

	return (
		<View style={styles.terms}>
			{chips.map((chip, index) => (
				<TermChip key={index} {...chip} onPress={onPress} />
			))}
		</View>
	);
}
