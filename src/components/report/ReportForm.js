import { useState } from 'react';
import { useAccountSession } from '../../context/AccountSessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { describeRequestError } from '../../utils/errorMessages.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import ErrorBanner from '../ui/ErrorBanner.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import OptionRow from '../ui/OptionRow.js';
import TextField from '../ui/TextField.js';

// The limits of the reportContent callable.
const MAX_CONTENT_LENGTH = 4000;
const MAX_COMMENT_LENGTH = 500;

const TITLES = {
	scenario: 'Segnala questo scenario',
	line: 'Segnala questa frase',
	debrief: 'Segnala questo debrief',
};
const REASON_LABELS = { offensive: 'Offensivo o inappropriato', incorrect: 'Sbagliato', other: 'Altro' };

/** The content of a sheet. `contentType` is a key of TITLES, and `content` the AI-generated text that is reported. */
export default function ReportForm({ contentType, content, onClose }) {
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
			<>
				<NoticeBanner icon="checkmark-circle" tone="success" message="Segnalazione inviata" />
				<AppText color="textMuted">Grazie. La useremo per correggere i contenuti dell’AI.</AppText>
				<AppButton label="Chiudi" onPress={onClose} />
			</>
		);
	}
	return (
		<>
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
		</>
	);
}

/** Returns the action of a MenuButton that opens a ReportForm. */
export function buildReportAction({ contentType, content, title = TITLES[contentType] }) {
	return {
		icon: 'flag',
		tone: 'danger',
		title,
		description: 'È un testo dell’AI, che può sbagliare',
		renderForm: (closeMenu) => <ReportForm contentType={contentType} content={content} onClose={closeMenu} />,
	};
}
