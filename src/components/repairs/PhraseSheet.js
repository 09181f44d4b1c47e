import { useState } from 'react';
import { View } from 'react-native';
import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { isCardDue } from '../../domain/repairs/dueQueue.js';
import { diffCorrection } from '../../domain/text/wordDiff.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { deleteCard, setCardSuspended } from '../../services/repairs.js';
import { layouts } from '../../styles/layouts.js';
import { describeCardSchedule } from '../../utils/repairMessages.js';
import PhraseComparison from '../answer/PhraseComparison.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import BottomSheet from '../ui/BottomSheet.js';
import Card from '../ui/Card.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import Tag from '../ui/Tag.js';

function PhraseCard({ mistake, isInitiallyHidden }) {
	const [isHidden, setIsHidden] = useState(isInitiallyHidden);
	const { said, native, explanationIt } = mistake;

	if (isHidden) {
		return (
			<ListGroup>
				<ListRow
					leading={<IconBadge icon="eye" />}
					title="Mostra l’inglese"
					description="Resta nascosto fino al ripasso"
					onPress={() => setIsHidden(false)}
				/>
			</ListGroup>
		);
	}
	return (
		<PhraseComparison
			text={native}
			{...diffCorrection(said ?? native, native)}
			saidCaption={said && 'Avevi detto'}
			tip={explanationIt}
		/>
	);
}

export default function PhraseSheet({ card, mistake, today, onClose }) {
	const recordStore = useRecordStore();
	const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

	function confirmDeletion() {
		onClose();
		deleteCard({ recordStore, card });
	}

	if (isConfirmingDeletion) {
		const debriefNote = mistake.turnId === null ? '' : ' L’errore resta nel debrief della sua call.';
		return (
			<ConfirmDialog
				title="Eliminare questa frase?"
				message={`Non tornerà più nei ripassi e ne perderai i progressi.${debriefNote}`}
				confirmLabel="Elimina"
				isDestructive
				onConfirm={confirmDeletion}
				onCancel={() => setIsConfirmingDeletion(false)}
			>
				<Card>
					<AppText variant="bodyStrong">«{mistake.intentIt}»</AppText>
				</Card>
			</ConfirmDialog>
		);
	}
	return (
		<BottomSheet title={`«${mistake.intentIt}»`} onClose={onClose}>
			<View style={layouts.wrappingRow}>
				{mistake.category && <Tag {...MISTAKE_CATEGORIES[mistake.category]} />}
				<Tag
					icon={card.suspended ? 'pause' : 'repeat'}
					tone={card.suspended ? 'warning' : 'neutral'}
					label={describeCardSchedule(card, today)}
				/>
			</View>
			<PhraseCard mistake={mistake} isInitiallyHidden={isCardDue(card, today)} />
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
