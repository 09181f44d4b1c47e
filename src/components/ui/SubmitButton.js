import { formatCount } from '../../utils/formatNumber.js';
import AppButton from './AppButton.js';
import NoticeBanner from './NoticeBanner.js';

/** The button of a form. It counts `errors`, the messages by field name, because an invalid field can be scrolled out of view. */
export default function SubmitButton({ errors, ...buttonProps }) {
	const errorCount = Object.values(errors).filter(Boolean).length;

	return (
		<>
			{errorCount > 0 && (
				<NoticeBanner
					icon="alert-circle"
					tone="danger"
					message={`${formatCount(errorCount, 'campo', 'campi')} da sistemare`}
				/>
			)}
			<AppButton {...buttonProps} />
		</>
	);
}
