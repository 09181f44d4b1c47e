import { useCallback, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import NoPhrasesMessage from '../../components/repairs/NoPhrasesMessage.js';
import PhraseListItem from '../../components/repairs/PhraseListItem.js';
import PhraseSheet from '../../components/repairs/PhraseSheet.js';
import QueueCard from '../../components/repairs/QueueCard.js';
import SearchField from '../../components/repairs/SearchField.js';
import AppText from '../../components/ui/AppText.js';
import ListGroupItem from '../../components/ui/ListGroupItem.js';
import ScreenFrame from '../../components/ui/ScreenFrame.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import SectionTitle from '../../components/ui/SectionTitle.js';
import StatusMessage from '../../components/ui/StatusMessage.js';
import { usePhraseSearch } from '../../hooks/repairs/usePhraseSearch.js';
import { useRepairQueue } from '../../hooks/repairs/useRepairQueue.js';
import { useToday } from '../../hooks/useClockValue.js';
import { useRepairStyles } from '../../styles/screens/repairs.js';
import { formatNumber } from '../../utils/formatNumber.js';

// In screen heights. The default of 21 keeps about 100 rows mounted, and a keystroke can replace them all.
const LIST_WINDOW_SIZE = 5;

export default function RepairsScreen() {
	const styles = useRepairStyles();
	const today = useToday();
	const queue = useRepairQueue();
	const { query, setQuery, matchingItems } = usePhraseSearch(queue.items);
	const [selectedCardId, setSelectedCardId] = useState(null);
	const selectedItem = queue.items.find((item) => item.card.id === selectedCardId);

	const openPhrase = useCallback((cardId) => {
		Keyboard.dismiss();
		setSelectedCardId(cardId);
	}, []);

	if (queue.items.length === 0) {
		return <NoPhrasesMessage />;
	}

	// A search hides the title and the queue, so that the results fit above the keyboard.
	const header = (
		<View style={styles.listHeader}>
			{query === null && <ScreenTitle title="Ripassi" />}
			{query === null && <QueueCard queue={queue} today={today} />}
			<SectionTitle
				title="Le tue frasi"
				trailing={
					<AppText variant="secondary" color="textMuted">
						{formatNumber(matchingItems.length)}
					</AppText>
				}
			/>
			<SearchField query={query} onChange={setQuery} />
		</View>
	);

	return (
		<ScreenFrame>
			<FlatList
				data={matchingItems}
				keyExtractor={(item) => item.card.id}
				renderItem={({ item, index }) => (
					<ListGroupItem index={index} itemCount={matchingItems.length}>
						<PhraseListItem card={item.card} mistake={item.mistake} today={today} onOpen={openPhrase} />
					</ListGroupItem>
				)}
				ListHeaderComponent={header}
				ListEmptyComponent={
					<StatusMessage
						icon="search"
						iconSize={56}
						tone="neutral"
						title="Nessuna frase trovata"
						description="Puoi cercare in inglese o in italiano."
					/>
				}
				windowSize={LIST_WINDOW_SIZE}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.list}
			/>
			{selectedItem && (
				<PhraseSheet {...selectedItem} today={today} onClose={() => setSelectedCardId(null)} />
			)}
		</ScreenFrame>
	);
}
