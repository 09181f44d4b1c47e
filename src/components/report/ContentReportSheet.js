import BottomSheet from '../ui/BottomSheet.js';
import ReportForm from './ReportForm.js';

export default function ContentReportSheet(formProps) {
	return (
		<BottomSheet title="Segnala lo scenario" onClose={formProps.onClose}>
			<ReportForm {...formProps} />
		</BottomSheet>
	);
}
