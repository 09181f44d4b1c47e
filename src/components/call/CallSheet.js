import { NAVY_SHEET_PALETTE } from '../../styles/palettes.js';
import { useCallStyles } from '../../styles/screens/call.js';
import AppButton from '../ui/AppButton.js';
import BottomSheet from '../ui/BottomSheet.js';
import IconButton from '../ui/IconButton.js';
import NoticeBanner from '../ui/NoticeBanner.js';

/** A sheet over the call. It stays open through a pause, so that nothing in it is lost. */
export default function CallSheet({ title, snapshot, onClose, children }) {
	const styles = useCallStyles();
	const closeButton = (
		<IconButton
			icon="close"
			label="Chiudi"
			color="textMuted"
			onPress={onClose}
			style={styles.sheetCloseButton}
		/>
	);
	const willListen = snapshot.canFinishTurn && !snapshot.isMuted;

	return (
		<BottomSheet title={title} titleButton={closeButton} palette={NAVY_SHEET_PALETTE} onClose={onClose}>
			{snapshot.state === 'paused' && (
				<NoticeBanner icon="pause" tone="warning" message="La call è in pausa." />
			)}
			{children}
			<AppButton label={willListen ? 'Continua a parlare' : 'Torna alla call'} onPress={onClose} />
		</BottomSheet>
	);
}
