import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import ScalePressable from '../ui/ScalePressable.js';
import CardAction from './CardAction.js';

const LATE_REPLY_MESSAGE = 'La risposta tarda ad arrivare. Resta in linea, ci riproviamo.';
const HINT_HEADING_PROPS = { color: 'warning', maxFontSizeMultiplier: MAX_FONT_SCALES.constrained };

/** The opening words of an answer. A tap expands them to the whole sentence, which a fallback hint lacks. */
function HintCard({ hint }) {
	const styles = useCallStyles();
	const [isExpanded, setIsExpanded] = useState(false);
	const canExpand = hint.sentence !== null && !isExpanded;

	const card = (
		<Card style={styles.hintCard}>
			<View style={styles.hintHeading}>
				<AppText variant="caption" {...HINT_HEADING_PROPS}>
					{isExpanded ? 'Puoi dire così' : 'Puoi iniziare così'}
				</AppText>
				{canExpand && (
					<AppText variant="captionStrong" {...HINT_HEADING_PROPS}>
						Tutta la frase
					</AppText>
				)}
			</View>
			{hint.isLoading ? (
				<AppText color="textMuted">Cerchiamo le parole…</AppText>
			) : (
				<AppText isEnglish>{isExpanded ? hint.sentence : hint.text}</AppText>
			)}
		</Card>
	);

	return canExpand ? <ScalePressable onPress={() => setIsExpanded(true)}>{card}</ScalePressable> : card;
}

function ManualTurnsOffer({ onAccept, onDecline }) {
	const styles = useCallStyles();

	return (
		<Card style={styles.cardWithActions}>
			<AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}>
				Sentiamo altre voci. Con i turni manuali decidi tu quando parli.
			</AppText>
			<View style={styles.cardActions}>
				<CardAction icon="checkmark" label="Attivali" onPress={onAccept} />
				<CardAction icon="close" label="No, grazie" onPress={onDecline} />
			</View>
		</Card>
	);
}

/** The cards pinned below the captions, where a change of caption does not move them. */
export default function CallNotices({ callSession, snapshot }) {
	const styles = useCallStyles();
	const { hint, isReplyLate, hasBackgroundSpeech, turnMode } = snapshot;
	const { profile, saveProfile } = useProfile();
	const isOfferDue = hasBackgroundSpeech && turnMode === 'automatic' && !profile.hasSeenManualTurnsOffer;

	function dismissOffer() {
		saveProfile({ hasSeenManualTurnsOffer: true });
	}

	function acceptOffer() {
		callSession.setTurnMode('manual');
		dismissOffer();
	}

	if (!isOfferDue && !isReplyLate && hint === null) {
		return null;
	}
	return (
		<ScrollView alwaysBounceVertical={false} style={styles.notices} contentContainerStyle={styles.captions}>
			{isReplyLate && <NoticeBanner icon="hourglass" tone="warning" message={LATE_REPLY_MESSAGE} />}
			{isOfferDue && <ManualTurnsOffer onAccept={acceptOffer} onDecline={dismissOffer} />}
			{hint && <HintCard hint={hint} />}
		</ScrollView>
	);
}
