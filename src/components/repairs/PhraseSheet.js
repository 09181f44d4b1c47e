import { useState } from 'react';
import { View } from 'react-native';
import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { deleteCard, setCardSuspended } from '../../services/repairs.js';
import { layouts } from '../../styles/layouts.js';
import { describeNextReview } from '../../utils/repairMessages.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import BottomSheet from '../ui/BottomSheet.js';
import Tag from '../ui/Tag.js';
import CorrectionCard from './CorrectionCard.js';

function ScheduleTag({ card, today }) {
	if (card.suspended) {
		return <Tag icon="pause" tone="warning" label="Sospesa: non torna nei ripassi" />;
	}
	const label = card.dueAt <= today ? 'Da ripassare' : describeNextReview(card.dueAt);
	return <Tag icon="repeat" tone="neutral" label={label} />;
}

export default function PhraseSheet({ card, mistake, today, onClose }) {
	const recordStore = useRecordStore();
	const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

	function confirmDeletion() {
		onClose();
		deleteCard({ recordStore, card });
	}

	// The question replaces the sheet's content, because iOS cannot present one modal while it dismisses another.
	if (isConfirmingDeletion) {
		return (
			<BottomSheet title="Eliminare questa frase?" onClose={onClose}>
				<AppText variant="label" isEnglish>
					{mistake.native}
				</AppText>
				<AppText color="textMuted">
					Non tornerà più nei ripassi e ne perderai i progressi. L’errore resta nel debrief della sua call.
				</AppText>
				<AppButton label="Elimina" variant="danger" onPress={confirmDeletion} />
				<AppButton label="Annulla" variant="text" onPress={() => setIsConfirmingDeletion(false)} />
			</BottomSheet>
		);
	}
	return (
		<BottomSheet title={`«${mistake.intentIt}»`} onClose={onClose}>
			<View style={layouts.wrappingRow}>
				<Tag {...MISTAKE_CATEGORIES[mistake.category]} />
				<ScheduleTag card={card} today={today} />
			</View>
			<CorrectionCard mistake={mistake} />
			<View style={layouts.tightStack}>
				<AppButton
					label={card.suspended ? 'Riattiva' : 'Sospendi'}
					icon={card.suspended ? 'play' : 'pause'}
					variant="secondary"
					onPress={() => setCardSuspended({ recordStore, card, isSuspended: !card.suspended })}
				/>
				<AppButton
					label="Elimina la frase"
					variant="dangerText"
					onPress={() => setIsConfirmingDeletion(true)}
				/>
				<AppButton label="Chiudi" variant="text" onPress={onClose} />
			</View>
		</BottomSheet>
	);
}
