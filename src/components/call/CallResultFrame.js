import { useNavigation } from '@react-navigation/native';
import { useHardwareBack } from '../../hooks/ui/useHardwareBack.js';
import AppButton from '../ui/AppButton.js';
import OfflineBanner from '../ui/OfflineBanner.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import TopBar from '../ui/TopBar.js';

/** The frame of a call that ended without opening a debrief. Every exit leads to Home. */
export default function CallResultFrame({ actions, children }) {
	const navigation = useNavigation();
	const openHome = () => navigation.reset({ routes: [{ name: 'Tabs' }] });
	useHardwareBack(openHome);

	const footer = (
		<>
			{actions}
			<AppButton label="Torna alla Home" variant="text" onPress={openHome} />
		</>
	);

	return (
		<ScrollScreen header={<TopBar exitType="close" onExit={openHome} />} footer={footer}>
			{children}
			<OfflineBanner />
		</ScrollScreen>
	);
}
