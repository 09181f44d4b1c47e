import { useState } from 'react';
import BottomSheet from '../ui/BottomSheet.js';
import IconButton from '../ui/IconButton.js';
import ReportForm from './ReportForm.js';

export default function ReportButton({ label, contentType, content }) {
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const closeSheet = () => setIsSheetOpen(false);

	return (
		<>
			<IconButton
				icon="flag-outline"
				size={20}
				color="textMuted"
				label={label}
				onPress={() => setIsSheetOpen(true)}
			/>
			{isSheetOpen && (
				<BottomSheet title={label} onClose={closeSheet}>
					<ReportForm contentType={contentType} content={content} onClose={closeSheet} />
				</BottomSheet>
			)}
		</>
	);
}
