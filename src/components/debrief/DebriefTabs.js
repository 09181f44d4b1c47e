import { useState } from 'react';
import { SectionList, View } from 'react-native';
import { useCollapsingHeader } from '../../hooks/debrief/useCollapsingHeader.js';
import { layouts } from '../../styles/layouts.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import SegmentedTabs from '../ui/SegmentedTabs.js';
import AiDisclosure from './AiDisclosure.js';
import MistakesTab from './MistakesTab.js';
import StrategyTab from './StrategyTab.js';
import TranscriptTurn from './TranscriptTurn.js';

/**
 * One list: `children` scroll away, the tab bar is its sticky section header, and the turns are its rows.
 * Only the selected tab is mounted, so changing tab stops its speech or its recording.
 */
export default function DebriefTabs({ call, detail, mistakes, children }) {
	const styles = useDebriefStyles();
	const [tabName, setTabName] = useState('mistakes');
	const { listRef, minContentHeight, measureList, measureHeader, collapseHeader } = useCollapsingHeader();
	const isTranscriptSelected = tabName === 'transcript';
	const tabOptions = [
		{ value: 'mistakes', label: `Errori (${mistakes.length})` },
		{ value: 'strategy', label: 'Strategia' },
		{ value: 'transcript', label: 'Trascrizione' },
	];

	function selectTab(nextTabName) {
		setTabName(nextTabName);
		collapseHeader();
	}

	const header = (
		<View onLayout={measureHeader} style={styles.overview}>
			{children}
		</View>
	);
	const tabBar = (
		<View style={styles.tabBar}>
			<SegmentedTabs options={tabOptions} value={tabName} onChange={selectTab} />
		</View>
	);
	const analysis = (
		<View style={layouts.stack}>
			{tabName === 'mistakes' && <MistakesTab call={call} detail={detail} mistakes={mistakes} />}
			{tabName === 'strategy' && <StrategyTab detail={detail} />}
			<AiDisclosure debrief={detail.debrief} mistakes={mistakes} />
		</View>
	);

	return (
		<SectionList
			ref={listRef}
			onLayout={measureList}
			sections={[{ data: isTranscriptSelected ? detail.turns : [] }]}
			ListHeaderComponent={header}
			renderSectionHeader={() => tabBar}
			renderItem={({ item }) => <TranscriptTurn turn={item} detail={detail} mistakes={mistakes} />}
			ListFooterComponent={isTranscriptSelected ? null : analysis}
			stickySectionHeadersEnabled
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.listContent, { minHeight: minContentHeight }]}
		/>
	);
}
