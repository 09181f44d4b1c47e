import { View } from 'react-native';
import AppButton from '../../components/ui/AppButton.js';
import AppText from '../../components/ui/AppText.js';
import BrandMark from '../../components/ui/BrandMark.js';
import ErrorBanner from '../../components/ui/ErrorBanner.js';
import LegalLinks from '../../components/ui/LegalLinks.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import Waveform from '../../components/ui/Waveform.js';
import SampleConversation from '../../components/welcome/SampleConversation.js';
import { useAccountSession } from '../../context/AccountSessionContext.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { layouts } from '../../styles/layouts.js';
import { useWelcomeStyles } from '../../styles/screens/welcome.js';
import { describeRequestError } from '../../utils/errorMessages.js';

export default function WelcomeScreen({ navigation }) {
	const styles = useWelcomeStyles();
	const isCompactLayout = useIsCompactLayout();
	const signIn = useAsyncAction(useAccountSession().signIn);

	const footer = (
		<>
			{signIn.error && (
				<ErrorBanner message={`Accesso non riuscito. ${describeRequestError(signIn.error)}`} />
			)}
			<AppButton
				label={signIn.error ? 'Riprova' : 'Continua'}
				isLoading={signIn.isPending}
				onPress={signIn.runAction}
			/>
			<AppButton
				label="Ho già un account"
				variant="text"
				onPress={() => navigation.navigate('RecoverySignIn')}
			/>
			<View style={styles.legalRow}>
				<AppText variant="caption" color="textMuted">
					Niente nome, niente e-mail.
				</AppText>
				<LegalLinks />
			</View>
		</>
	);

	return (
		<ScrollScreen footer={footer}>
			<View style={styles.brand}>
				<BrandMark />
				<AppText variant="heading">Sciolto</AppText>
			</View>
			{isCompactLayout ? <Waveform style={layouts.grow} /> : <SampleConversation />}
			<View style={layouts.stack}>
				<AppText role="heading" variant="display">
					Le tue call in inglese, senza bloccarti.
				</AppText>
				<AppText color="textMuted">
					Allenati a voce con un cliente AI che fa sul serio. Dopo ogni call scopri che cosa dire meglio.
				</AppText>
			</View>
		</ScrollScreen>
	);
}
