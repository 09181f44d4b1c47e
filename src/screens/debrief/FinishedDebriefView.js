import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import CallMetrics from '../../components/debrief/CallMetrics.js';
import DebriefTabs from '../../components/debrief/DebriefTabs.js';
import OutcomeCard from '../../components/debrief/OutcomeCard.js';
import PendingSpeechNotice from '../../components/debrief/PendingSpeechNotice.js';
import RepeatCallButton from '../../components/debrief/RepeatCallButton.js';
import AppButton from '../../components/ui/AppButton.js';
import NoticeBanner from '../../components/ui/NoticeBanner.js';
import ScreenFrame from '../../components/ui/ScreenFrame.js';
import ShareTextButton from '../../components/ui/ShareTextButton.js';
import TopBar from '../../components/ui/TopBar.js';
import { hasPendingSegments } from '../../domain/call/turnRecords.js';
import { listLookupPhrases, listUpgradePhrases } from '../../domain/debrief/phrases.js';
import { hasEnoughWords, MIN_SCORED_WORD_COUNT } from '../../domain/debrief/score.js';
import { listMistakes } from '../../domain/records/selectors.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatSharedDebrief } from '../../utils/debriefText.js';

function FewWordsNotice({ turns }) {
	const opening = turns.some(hasPendingSegments) ? 'Abbiamo trascritto' : 'Hai detto';
	const message = `${opening} meno di ${MIN_SCORED_WORD_COUNT} parole: troppo poche per valutare precisione e fluidità. Questa call non conta per livello e grafici.`;

	return <NoticeBanner icon="information-circle" message={message} />;
}

export default function FinishedDebriefView({ callRecord, detail }) {
	const navigation = useNavigation();
	const [tabName, setTabName] = useState('english');
	const storedMistakes = useRecords(listMistakes);
	const { debrief, scenario } = detail;
	const { mistakeIds } = debrief;
	const mistakes = mistakeIds.flatMap((id) => storedMistakes.find((mistake) => mistake.id === id) ?? []);
	const phrases = [...listLookupPhrases(detail), ...listUpgradePhrases(detail)];
	const phraseCount = mistakes.length + phrases.length;
	const isPracticeOffered = tabName === 'english' && phraseCount > 0;

	function startPractice() {
		const { title, counterpartName } = scenario;
		navigation.navigate('RepairSession', { mistakeIds, phrases, title, counterpartName });
	}

	const shareButton = (
		<ShareTextButton
			label="Condividi il debrief"
			text={formatSharedDebrief({ callRecord, detail, mistakes })}
		/>
	);
	const practiceButton = (
		<AppButton
			label={phraseCount === 1 ? 'Allena questa frase' : `Allena queste ${phraseCount} frasi`}
			icon="mic"
			onPress={startPractice}
		/>
	);
	const repeatButton = <RepeatCallButton scenario={scenario} variant="secondary" />;

	return (
		<ScreenFrame
			header={<TopBar exitType="close" title={callRecord.title} trailing={shareButton} />}
			footer={isPracticeOffered ? practiceButton : repeatButton}
		>
			<DebriefTabs
				detail={detail}
				mistakes={mistakes}
				phraseCount={phraseCount}
				tabName={tabName}
				onTabChange={setTabName}
				secondaryAction={isPracticeOffered && repeatButton}
			>
				<OutcomeCard callRecord={callRecord} debrief={debrief} />
				<PendingSpeechNotice turns={detail.turns} />
				{!hasEnoughWords(callRecord.metrics) && <FewWordsNotice turns={detail.turns} />}
				<CallMetrics callRecord={callRecord} />
			</DebriefTabs>
		</ScreenFrame>
	);
}
