import { useState } from 'react';
import { useAccountSession } from '../../context/AccountSessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { describeRequestError } from '../../utils/errorMessages.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import BottomSheet from '../ui/BottomSheet.js';
import ErrorBanner from '../ui/ErrorBanner.js';
import OptionRow from '../ui/OptionRow.js';
import TextField from '../ui/TextField.js';

// The limits of the reportContent callable.
const MAX_CONTENT_LENGTH = 4000;
const MAX_COMMENT_LENGTH = 500;

const TITLES = { scenario: 'Segnala lo scenario', line: 'Segnala la frase', debrief: 'Segnala il debrief' };
const REASON_LABELS = { offensive: 'Offensivo o inappropriato', incorrect: 'Sbagliato', other: 'Altro' };

/** `contentType` is a key of TITLES, and `content` the AI-generated text that is reported. */
export default function ContentReportSheet({ contentType, content, onClose }) {
	const { api } = useAccountSession().account;
	const [reason, setReason] = useState(null);
	const [comment, setComment] = useState('');
	const [isSent, setIsSent] = useState(false);
	const submission = useAsyncAction(async () => {
		await api.reportContent({ contentType, content: content.slice(0, MAX_CONTENT_LENGTH), reason, comment });
		setIsSent(true);
	});

	if (isSent) {
		return (
			<BottomSheet title="Segnalazione inviata" onClose={onClose}>
				<AppText color="textMuted">Grazie. La useremo per correggere i contenuti dell’AI.</AppText>
				<AppButton label="Chiudi" onPress={onClose} />
			</BottomSheet>
		);
	}
	return (
		<BottomSheet title={TITLES[contentType]} onClose={onClose}>
			<AppText color="textMuted" numberOfLines={2}>
				{content}
			</AppText>
			{Object.entries(REASON_LABELS).map(([value, label]) => (
				<OptionRow key={value} title={label} isSelected={value === reason} onPress={() => setReason(value)} />
			))}
			<TextField
				label="Vuoi aggiungere qualcosa?"
				placeholder="Facoltativo"
				maxLength={MAX_COMMENT_LENGTH}
				value={comment}
				onChangeText={setComment}
			/>
			{submission.error && (
				<ErrorBanner message={`Invio non riuscito. ${describeRequestError(submission.error)}`} />
			)}
			<AppButton
				label="Invia la segnalazione"
				isDisabled={reason === null}
				isLoading={submission.isPending}
				onPress={submission.runAction}
			/>
			<AppButton label="Annulla" variant="text" onPress={onClose} />
		</BottomSheet>
	);
}
