import { Platform, View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { layouts } from '../../styles/layouts.js';
import { createStyleHook } from '../../styles/styleHook.js';
import { RADIUS } from '../../styles/tokens.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import FieldError from '../ui/FieldError.js';

const ANDROID_SPEECH_SETTINGS_ACTION = 'com.android.settings.TTS_SETTINGS';
const IOS_MENU_RENAME_VERSION = 26;

const ANDROID_STEPS = [
	{ prefix: 'Apri', target: 'Impostazioni › Accessibilità › Output sintesi vocale' },
	{ prefix: 'Tocca', target: 'Motore preferito › Installa dati vocali' },
	{ prefix: 'Scarica', target: 'Inglese', suffix: ' e torna qui' },
];

function getIosSteps() {
	const menuName =
		parseInt(Platform.Version, 10) >= IOS_MENU_RENAME_VERSION
			? 'Lettura e voce'
			: 'Contenuti letti ad alta voce';
	return [
		{ prefix: 'Apri', target: 'Impostazioni › Accessibilità' },
		{ prefix: 'Tocca', target: `${menuName} › Voci › Inglese` },
		{ prefix: 'Scarica una voce', target: 'Premium', suffix: ' e torna qui' },
	];
}

export default function VoiceDownloadSteps() {
	const styles = useVoiceStyles();
	const { linking } = useServices();
	const openSettings = useAsyncAction(() => linking.sendIntent(ANDROID_SPEECH_SETTINGS_ACTION));
	const isAndroid = Platform.OS === 'android';
	const steps = isAndroid ? ANDROID_STEPS : getIosSteps();

	return (
		<Card>
			{steps.map(({ prefix, target, suffix }, index) => (
				<View key={target} style={layouts.row}>
					<View style={styles.stepNumber}>
						<AppText variant="secondaryStrong" color="onFill" allowFontScaling={false}>
							{index + 1}
						</AppText>
					</View>
					<AppText variant="secondary" style={layouts.fill}>
						{prefix} <AppText variant="secondaryStrong">{target}</AppText>
						{suffix}
					</AppText>
				</View>
			))}
			{isAndroid && (
				<>
					<AppText variant="secondary" color="textMuted">
						Android elenca anche le voci non ancora scaricate: al loro posto potresti sentire quella
						predefinita.
					</AppText>
					<AppButton label="Apri la sintesi vocale" variant="secondary" onPress={openSettings.runAction} />
				</>
			)}
			{openSettings.error && (
				<FieldError message="Su questo telefono non si apre da qui: segui i tre passaggi." />
			)}
		</Card>
	);
}

const useVoiceStyles = createStyleHook((colors) => ({
	stepNumber: {
		...layouts.centered,
		width: 26,
		height: 26,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.buttonFill,
	},
}));
