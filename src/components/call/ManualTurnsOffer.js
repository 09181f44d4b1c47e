import { useState } from 'react';
import { useProfile } from '../../hooks/useProfile.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import EqualColumns from '../ui/EqualColumns.js';

/** Appears the first time that background speech is detected, which the call session records in the profile. */
export default function ManualTurnsOffer({ callSession, snapshot }) {
	const { profile } = useProfile();
	const [isDismissed, setIsDismissed] = useState(profile.hasSeenManualTurnsOffer);

	function acceptOffer() {
		callSession.setTurnMode('manual');
		setIsDismissed(true);
	}

	if (isDismissed || !snapshot.hasBackgroundSpeech || snapshot.turnMode === 'manual') {
		return null;
	}
	return (
		<Card>
			<AppText variant="secondary">
				Sentiamo altre voci intorno a te. Con i turni manuali decidi tu quando parli e quando hai finito.
			</AppText>
			<EqualColumns>
				<AppButton label="No, grazie" variant="text" onPress={() => setIsDismissed(true)} />
				<AppButton label="Attivali" variant="secondary" onPress={acceptOffer} />
			</EqualColumns>
		</Card>
	);
}
