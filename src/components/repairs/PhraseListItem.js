import { memo } from 'react';
import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { useRepairStyles } from '../../styles/screens/repairs.js';
import { formatShortDate } from '../../utils/formatDate.js';
import AppText from '../ui/AppText.js';
import PlayButton from '../ui/PlayButton.js';
import RowText from '../ui/RowText.js';
import ScalePressable from '../ui/ScalePressable.js';

function getScheduleLabel(card, today) {
	if (card.suspended) {
		return { text: 'Sospesa', color: 'warning' };
	}
	if (card.dueAt <= today) {
		return { text: 'Da ripassare', color: 'accent' };
	}
	return { text: formatShortDate(card.dueAt), color: 'textMuted' };
}

function PhraseListItem({ card, mistake, today, onOpen }) {
	const styles = useRepairStyles();
	const scheduleLabel = getScheduleLabel(card, today);
	const description = (
		<>
			<AppText variant="secondaryStrong" color={scheduleLabel.color}>
				{scheduleLabel.text}
			</AppText>
			{` · ${mistake.intentIt}`}
		</>
	);

	return (
		<View style={layouts.row}>
			<ScalePressable onPress={() => onOpen(card.id)} style={styles.phraseButton}>
				<RowText title={mistake.native} description={description} isEnglish />
			</ScalePressable>
			<PlayButton text={mistake.native} />
		</View>
	);
}

export default memo(PhraseListItem);
