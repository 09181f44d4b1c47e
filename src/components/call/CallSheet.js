import { NAVY_SHEET_PALETTE } from '../../styles/palettes.js';
import AppButton from '../ui/AppButton.js';
import BottomSheet from '../ui/BottomSheet.js';
import NoticeBanner from '../ui/NoticeBanner.js';

/** A sheet over the call. It stays open through a pause, so that nothing in it is lost. */
export default function CallSheet({ title, snapshot, onClose, children }) {
	const willListen = snapshot.canFinishTurn && !snapshot.isMuted;

	return (
		<BottomSheet title={title} palette={NAVY_SHEET_PALETTE} onClose={onClose}>
			{snapshot.state === 'paused' && (
				<NoticeBanner icon="pause" tone="warning" message="La call è in pausa." />
			)}
			{children}
			<AppButton label={willListen ? 'Continua a parlare' : 'Torna alla call'} onPress={onClose} />
		</BottomSheet>
	);
}
