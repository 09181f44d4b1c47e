import { useState } from 'react';
import IconButton from '../ui/IconButton.js';
import ContentReportSheet from './ContentReportSheet.js';

export default function ReportButton({ label, contentType, content }) {
	const [isSheetOpen, setIsSheetOpen] = useState(false);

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
				<ContentReportSheet
					contentType={contentType}
					content={content}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}
