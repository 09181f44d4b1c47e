import { View } from 'react-native';
import AppButton from '../../components/ui/AppButton.js';
import AppIcon from '../../components/ui/AppIcon.js';
import AppText from '../../components/ui/AppText.js';
import BrandMark from '../../components/ui/BrandMark.js';
import Card from '../../components/ui/Card.js';
import ErrorBanner from '../../components/ui/ErrorBanner.js';
import LegalLinks from '../../components/ui/LegalLinks.js';
import Portrait from '../../components/ui/Portrait.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import Waveform from '../../components/ui/Waveform.js';
import { useAccountSession } from '../../context/AccountSessionContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { useSpeechPlayback } from '../../hooks/audio/useUtterancePlayer.js';
import { useIsCompactLayout, useIsTallLayout } from '../../hooks/ui/useLayout.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { layouts } from '../../styles/layouts.js';
import { SAMPLE_AVATAR_SIZE, useWelcomeStyles } from '../../styles/screens/welcome.js';
import { describeRequestError } from '../../utils/errorMessages.js';

const OBJECTION = 'Honestly, your price is too high.';
const NATIVE_REPLY = 'What are you comparing it with?';

function SampleConversation() {
	const styles = useWelcomeStyles();
	const showErrorToast = useErrorToast();
	const { currentUtterance, playUtterance, stopUtterance } = useSpeechPlayback({
		onError: (error) =>
			showErrorToast('La voce non è partita. Tra poco ti aiutiamo a sceglierne una inglese.', error),
	});
	const isObjectionPlaying = currentUtterance?.text === OBJECTION;
	const isReplyPlaying = currentUtterance?.text === NATIVE_REPLY;

	async function playExchange() {
		if ((await playUtterance({ text: OBJECTION })) === 'finished') {
			await playUtterance({ text: NATIVE_REPLY });
		}
	}

	return (
		<View style={styles.conversation}>
			<View style={styles.counterpartRow}>
				<Portrait
					name="Sam Whitfield"
					size={SAMPLE_AVATAR_SIZE}
					mood="sceptical"
					isSpeaking={isObjectionPlaying}
				/>
				<View style={[styles.counterpartBubble, isObjectionPlaying && styles.playingLine]}>
					<AppText isEnglish>{OBJECTION}</AppText>
				</View>
			</View>
			<View style={styles.userRow}>
				<AppButton
					label={currentUtterance ? 'Ferma l’esempio' : 'Ascolta l’esempio'}
					icon={currentUtterance ? 'stop-circle' : 'play-circle'}
					variant="text"
					onPress={currentUtterance ? stopUtterance : playExchange}
					style={styles.playButton}
				/>
				<View style={styles.userBubble}>
					<Waveform height={32} barWidth={4} color="onFill" />
				</View>
			</View>
			<Card style={[styles.suggestion, isReplyPlaying && styles.playingLine]}>
				<View style={layouts.tightRow}>
					<AppIcon name="checkmark-circle" size={15} color="success" />
					<AppText variant="caption" color="success">
						Un madrelingua direbbe
					</AppText>
				</View>
				<AppText variant="label" isEnglish>
					{NATIVE_REPLY}
				</AppText>
			</Card>
		</View>
	);
}

export default function WelcomeScreen({ navigation }) {
	const styles = useWelcomeStyles();
	const isCompactLayout = useIsCompactLayout();
	const isTallLayout = useIsTallLayout();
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
				<AppText role="heading" variant={isTallLayout ? 'display' : 'title'}>
					Le tue call in inglese, senza bloccarti.
				</AppText>
				<AppText color="textMuted">
					Allenati a voce con un cliente AI che fa sul serio. Dopo ogni call scopri che cosa dire meglio.
				</AppText>
			</View>
		</ScrollScreen>
	);
}
