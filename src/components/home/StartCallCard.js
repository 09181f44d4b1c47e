import { CALL_TYPES } from '../../../constants/callTypes.js';
import { getSuggestedCallType } from '../../domain/scenario/suggestedCallType.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useProfile } from '../../hooks/useProfile.js';
import { formatCount } from '../../utils/formatNumber.js';
import StartCallButton from '../scenario/StartCallButton.js';
import HeroCard from '../ui/HeroCard.js';
import Waveform from '../ui/Waveform.js';

function getTitle(profile, calls) {
	if (!profile || calls.length === 0) {
		return 'Ancora nessuna call: inizia la prima';
	}
	return CALL_TYPES[getSuggestedCallType(profile.focusTypes, calls)].callToAction;
}

function describeGoalProgress(practiceMinutes, dailyGoalMin) {
	const minutesText = formatCount(practiceMinutes, 'minuto', 'minuti');
	return practiceMinutes < dailyGoalMin
		? `Oggi ${minutesText} su ${dailyGoalMin}`
		: `Oggi ${minutesText}: obiettivo raggiunto`;
}

export default function StartCallCard({ calls, practiceMinutes }) {
	const { profile } = useProfile();
	const isOnline = useIsOnline();

	return (
		<HeroCard
			caption={profile && describeGoalProgress(practiceMinutes, profile.dailyGoalMin)}
			title={getTitle(profile, calls)}
			isActive={isOnline}
			renderIllustration={(color) => <Waveform height={64} barWidth={7} barCount={6} color={color} />}
		>
			<StartCallButton variant="inverse" />
		</HeroCard>
	);
}
