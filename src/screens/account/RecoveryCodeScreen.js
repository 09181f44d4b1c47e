import { View } from 'react-native';
import RecoveryCodeCard from '../../components/account/RecoveryCodeCard.js';
import AppButton from '../../components/ui/AppButton.js';
import IconBadge from '../../components/ui/IconBadge.js';
import ListRow from '../../components/ui/ListRow.js';
import NoticeBanner from '../../components/ui/NoticeBanner.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { useBackupStatus } from '../../hooks/account/useBackupStatus.js';
import { useRecoveryCode } from '../../hooks/account/useRecoveryCode.js';
import { useProfile } from '../../hooks/useProfile.js';

export default function RecoveryCodeScreen() {
	const recoveryCode = useRecoveryCode();
	const { status } = useBackupStatus();
	const { profile, saveProfile } = useProfile();

	function saveCode() {
		recoveryCode.shareCode();
		if (profile) {
			saveProfile({ hasSeenRecoveryPrompt: true });
		}
	}

	const footer = (
		<AppButton
			label="Salva il codice"
			icon="share-outline"
			isDisabled={recoveryCode.code === null}
			onPress={saveCode}
		/>
	);

	return (
		<ScrollScreen header={<TopBar />} footer={footer}>
			<ScreenTitle
				title="Il tuo codice di recupero"
				subtitle="Niente nome, niente e-mail: solo questo codice riapre il tuo account."
			/>
			<RecoveryCodeCard recoveryCode={recoveryCode} />
			{status === 'inactive' && (
				<NoticeBanner
					icon="cloud-offline"
					tone="warning"
					message="Il backup parte con il primo abbonamento. Fino ad allora i tuoi dati sono solo su questo telefono."
				/>
			)}
			<View>
				<ListRow
					leading={<IconBadge icon="phone-portrait" />}
					title="Su un nuovo telefono"
					description="Tocca «Ho un codice» e riprendi dal backup profilo, call, ripassi e progressi."
				/>
				<ListRow
					leading={<IconBadge icon="lock-closed" tone="success" />}
					title="Tienilo per te"
					description="Chi ha il codice può leggere ed eliminare i tuoi dati. Conservalo come una password."
				/>
			</View>
		</ScrollScreen>
	);
}
