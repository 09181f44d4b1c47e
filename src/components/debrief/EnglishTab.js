import { View } from 'react-native';
import { hasPendingSegments } from '../../domain/call/turnRecords.js';
import { checkPracticePhrases, listLookupPhrases, listUpgradePhrases } from '../../domain/debrief/phrases.js';
import { hasEnoughWords } from '../../domain/debrief/score.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import CheckRow from '../answer/CheckRow.js';
import AppText from '../ui/AppText.js';
import ListSection from '../ui/ListSection.js';
import MistakeCard from './MistakeCard.js';
import PortraitCard from './PortraitCard.js';
import SuggestedLine from './SuggestedLine.js';

const NO_MISTAKES_MESSAGE = {
	tone: 'success',
	title: 'Nessun errore',
	description: 'Il tuo inglese ha retto. In Strategia vedi come hai condotto la call.',
};
const FEW_WORDS_MESSAGE = {
	title: 'Poco da correggere',
	description: 'Rifai la call e parla di più. Se ti blocchi, tocca «Spunto».',
};
const MISSING_SPEECH_MESSAGE = {
	title: 'Niente da correggere, fin qui',
	description: 'Abbiamo controllato solo la parte che siamo riusciti a trascrivere.',
};

function getNoMistakesMessage({ turns, debrief }) {
	if (turns.some(hasPendingSegments)) {
		return MISSING_SPEECH_MESSAGE;
	}
	return hasEnoughWords(debrief) ? NO_MISTAKES_MESSAGE : FEW_WORDS_MESSAGE;
}

function NoMistakesCard({ detail }) {
	const { tone, title, description } = getNoMistakesMessage(detail);

	return (
		<PortraitCard name={detail.scenario.counterpartName} tone={tone}>
			<AppText variant="label">{title}</AppText>
			<AppText variant="secondary">{description}</AppText>
		</PortraitCard>
	);
}

function LookupRow({ phrase }) {
	const styles = useDebriefStyles();

	return (
		<View style={styles.listRow}>
			<SuggestedLine caption={phrase.intentIt} phrase={phrase} />
			{phrase.example && (
				<AppText variant="secondary" color="textMuted" isEnglish>
					{phrase.example}
				</AppText>
			)}
		</View>
	);
}

function UpgradeRow({ phrase }) {
	const styles = useDebriefStyles();

	return (
		<View style={styles.listRow}>
			<SuggestedLine caption={`Invece di «${phrase.replacedLine}»`} phrase={phrase} />
			<AppText variant="secondary" color="textMuted">
				{phrase.explanationIt}
			</AppText>
		</View>
	);
}

export default function EnglishTab({ detail, mistakes }) {
	return (
		<>
			{mistakes.map((mistake) => (
				<MistakeCard key={mistake.id} mistake={mistake} debriefMistakeIds={detail.debrief.mistakeIds} />
			))}
			{mistakes.length === 0 && <NoMistakesCard detail={detail} />}
			<ListSection title="Le parole che hai cercato">
				{listLookupPhrases(detail).map((phrase) => (
					<LookupRow key={phrase.native} phrase={phrase} />
				))}
			</ListSection>
			<ListSection title="Giusto, ma puoi dirlo meglio">
				{listUpgradePhrases(detail).map((phrase) => (
					<UpgradeRow key={phrase.native} phrase={phrase} />
				))}
			</ListSection>
			<ListSection title="Le frasi dei tuoi ripassi">
				{checkPracticePhrases(detail).map(({ phrase, isUsed }) => (
					<CheckRow
						key={phrase}
						status={isUsed ? 'passed' : 'neutral'}
						title={phrase}
						description={isUsed ? 'Usata in questa call' : 'Non usata questa volta'}
						isEnglish
					/>
				))}
			</ListSection>
		</>
	);
}
