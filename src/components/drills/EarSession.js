import { getAccent } from '../../../constants/accents.js';
import { useServices } from '../../context/ServicesContext.js';
import { buildEarQuestions } from '../../domain/drills/earQuestions.js';
import { listAccents } from '../../domain/drills/earVoices.js';
import { useDrillSession } from '../../hooks/drills/useDrillSession.js';
import { formatCount } from '../../utils/formatNumber.js';
import DrillFrame from './DrillFrame.js';
import DrillSummary from './DrillSummary.js';
import EarItem from './EarItem.js';

function describeQuestion({ sentence, spokenText, voice, speed }) {
	return {
		english: sentence,
		italian: getAccent(voice.language).accentLabel,
		utterance: { text: spokenText, voiceId: voice.id, speed },
	};
}

export default function EarSession({ voices }) {
	const { random } = useServices();
	const session = useDrillSession('ear', (items) =>
		buildEarQuestions({ items, voices, random: random.createNumber })
	);

	if (session.record) {
		const accentCount = listAccents(session.items.map((question) => question.voice)).length;
		return (
			<DrillSummary
				session={session}
				detail={formatCount(accentCount, 'accento', 'accenti')}
				describeItem={describeQuestion}
			/>
		);
	}
	return (
		<DrillFrame session={session}>
			<EarItem session={session} voices={voices} />
		</DrillFrame>
	);
}
