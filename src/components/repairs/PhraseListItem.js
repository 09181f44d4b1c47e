import { memo } from 'react';
import { View } from 'react-native';
import { isCardDue } from '../../domain/repairs/dueQueue.js';
import { layouts } from '../../styles/layouts.js';
import { useRepairStyles } from '../../styles/screens/repairs.js';
import { describeCardSchedule } from '../../utils/repairMessages.js';
import AppText from '../ui/AppText.js';
import ListRow from '../ui/ListRow.js';
import PlayButton from '../ui/PlayButton.js';
import RowText from '../ui/RowText.js';
import ScalePressable from '../ui/ScalePressable.js';

function ScheduleText({ card, today, color }) {
	return (
		<AppText variant="secondaryStrong" color={color}>
			{describeCardSchedule(card, today)}
		</AppText>
	);
}

function PhraseListItem({ card, mistake, today, onOpen }) {
	const styles = useRepairStyles();
	const openPhrase = () => onOpen(card.id);

	// The English of a due card would give away the answer of its review.
	if (isCardDue(card, today)) {
		const dueText = <ScheduleText card={card} today={today} color="accent" />;
		return <ListRow title={`«${mistake.intentIt}»`} description={dueText} onPress={openPhrase} />;
	}
	const description = (
		<>
			<ScheduleText card={card} today={today} color={card.suspended ? 'warning' : 'textMuted'} />
			{`\u00A0· ${mistake.intentIt}`}
		</>
	);
	return (
		<View style={layouts.row}>
			<ScalePressable onPress={openPhrase} style={styles.phraseButton}>
				<RowText title={mistake.native} description={description} isEnglish />
			</ScalePressable>
			<PlayButton text={mistake.native} />
		</View>
	);
}

export default memo(PhraseListItem);
