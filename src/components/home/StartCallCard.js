import { CALL_TYPES } from '../../../constants/callTypes.js';
import { listDifficulties } from '../../domain/records/selectors.js';
import { getSuggestedCall } from '../../domain/scenario/suggestedCall.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRecords } from '../../hooks/useRecords.js';
import { describeGoalProgress } from '../../utils/progressMessages.js';
import { DEFAULT_PORTRAIT_NAME } from '../answer/PortraitMessage.js';
import StartCallButton from '../scenario/StartCallButton.js';
import HeroCard from '../ui/HeroCard.js';

const EMPTY_CARD_CONTENT = {
	title: 'Ancora nessuna call: inizia la prima',
	portraitName: DEFAULT_PORTRAIT_NAME,
};

function buildCardContent({ callType, difficulty, skill, counterpartName }) {
	const { callToAction, description } = CALL_TYPES[callType];
	return {
		title: callToAction,
		description: `Livello ${difficulty}: ${skill ?? description.toLowerCase()}`,
		portraitName: counterpartName ?? DEFAULT_PORTRAIT_NAME,
	};
}

/** `profile` is null after "delete all data". */
export default function StartCallCard({ profile, callRecords, practiceMinutes }) {
	const isOnline = useIsOnline();
	const difficulties = useRecords(listDifficulties);
	const content =
		profile && callRecords.length > 0
			? buildCardContent(getSuggestedCall({ profile, callRecords, difficulties }))
			: EMPTY_CARD_CONTENT;

	return (
		<HeroCard
			{...content}
			caption={profile && `Oggi ${describeGoalProgress(practiceMinutes, profile.dailyGoalMin)}`}
			isActive={isOnline}
		>
			<StartCallButton variant="inverse" />
		</HeroCard>
	);
}
