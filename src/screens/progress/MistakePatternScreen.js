import { useMemo } from 'react';
import { View } from 'react-native';
import { MISTAKE_PATTERNS } from '../../../constants/mistakePatterns.js';
import PatternRow from '../../components/progress/PatternRow.js';
import AppButton from '../../components/ui/AppButton.js';
import AppText from '../../components/ui/AppText.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListSection from '../../components/ui/ListSection.js';
import PlayButton from '../../components/ui/PlayButton.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import StackedCorrection from '../../components/ui/StackedCorrection.js';
import TopBar from '../../components/ui/TopBar.js';
import {
	buildPatternHistories,
	getPatternMistakes,
	MAX_PATTERN_PHRASE_COUNT,
} from '../../domain/progress/patternHistory.js';
import { getCall, listCalls, listMistakes } from '../../domain/records/selectors.js';
import { getLocalDate } from '../../domain/time/localDate.js';
import { useToday } from '../../hooks/useClockValue.js';
import { useRecords } from '../../hooks/useRecords.js';
import { layouts } from '../../styles/layouts.js';
import { useProgressStyles } from '../../styles/screens/progress.js';
import { formatShortRelativeDate } from '../../utils/formatDate.js';
import { describePatternFrequency, describePatternRecency } from '../../utils/progressMessages.js';

function PatternPhrase({ mistake, today }) {
	const styles = useProgressStyles();
	const callRecord = useRecords(getCall, mistake.callId);

	return (
		<View style={styles.patternPhrase}>
			<View style={[layouts.fill, layouts.textStack]}>
				<StackedCorrection said={mistake.said} native={mistake.native} variant="bodyStrong" />
				<AppText variant="caption" color="textMuted">
					{callRecord?.title ?? 'Allenamento'} ·{' '}
					{formatShortRelativeDate(getLocalDate(mistake.createdAt), today)}
				</AppText>
			</View>
			<PlayButton text={mistake.native} />
		</View>
	);
}

export default function MistakePatternScreen({ navigation, route }) {
	const { patternId } = route.params;
	const { title, lesson } = MISTAKE_PATTERNS[patternId];
	const today = useToday();
	const callRecords = useRecords(listCalls);
	const mistakes = useRecords(listMistakes);
	const history = buildPatternHistories(callRecords, today).find(
		(candidate) => candidate.patternId === patternId
	);
	const patternMistakes = useMemo(() => getPatternMistakes(mistakes, patternId), [mistakes, patternId]);
	const phraseCount = patternMistakes.length;

	function startPractice() {
		navigation.navigate('RepairSession', { mistakeIds: patternMistakes.map(({ id }) => id), title });
	}

	return (
		<ScrollScreen
			header={<TopBar />}
			footer={
				phraseCount > 0 && (
					<AppButton
						label={phraseCount === 1 ? 'Allena questa frase' : 'Allena queste frasi'}
						icon="mic"
						onPress={startPractice}
					/>
				)
			}
		>
			<ScreenTitle title={title} subtitle={lesson} />
			{history && (
				<ListGroup>
					<PatternRow
						history={history}
						title={describePatternFrequency(history)}
						description={describePatternRecency(history)}
					/>
				</ListGroup>
			)}
			<ListSection title={phraseCount === MAX_PATTERN_PHRASE_COUNT ? 'Le tue ultime frasi' : 'Le tue frasi'}>
				{patternMistakes.map((mistake) => (
					<PatternPhrase key={mistake.id} mistake={mistake} today={today} />
				))}
			</ListSection>
		</ScrollScreen>
	);
}
