import { FlatList, View } from 'react-native';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import SectionTitle from '../ui/SectionTitle.js';
import PendingSpeechNotice from './PendingSpeechNotice.js';
import TranscriptTurn from './TranscriptTurn.js';

/** The transcript of a call that has no debrief, below `children`. */
export default function TranscriptList({ detail, children }) {
	const styles = useDebriefStyles();
	const header = (
		<View style={styles.transcriptHeader}>
			{children}
			{detail.turns.length > 0 && <SectionTitle title="Trascrizione" />}
			<PendingSpeechNotice turns={detail.turns} />
		</View>
	);

	return (
		<FlatList
			data={detail.turns}
			renderItem={({ item }) => <TranscriptTurn turn={item} detail={detail} />}
			ListHeaderComponent={header}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.listContent}
		/>
	);
}
