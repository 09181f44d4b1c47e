import { SectionList, View } from 'react-native';
import { useCollapsingHeader } from '../../hooks/debrief/useCollapsingHeader.js';
import { useHasLargeText } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { formatAnalysis } from '../../utils/debriefText.js';
import { buildReportAction } from '../report/ReportForm.js';
import AppText from '../ui/AppText.js';
import MenuButton from '../ui/MenuButton.js';
import SegmentedTabs from '../ui/SegmentedTabs.js';
import EnglishTab from './EnglishTab.js';
import StrategyTab from './StrategyTab.js';
import TranscriptTurn from './TranscriptTurn.js';

function AiDisclosure({ detail, mistakes }) {
	const content = formatAnalysis({ detail, mistakes });

	return (
		<View style={layouts.row}>
			<AppText variant="caption" color="textMuted" style={layouts.fill}>
				Il debrief è generato dall’AI, che può sbagliare. Se qualcosa non va, segnalacelo.
			</AppText>
			<MenuButton
				label="Altre azioni sul debrief"
				color="textMuted"
				title="Qualcosa non torna?"
				actions={[buildReportAction({ contentType: 'debrief', content })]}
			/>
		</View>
	);
}

/**
 * One list: `children` scroll away, the tab bar is its sticky section header, and the turns are its rows.
 * Only the tab `tabName` is mounted, so changing tab stops its speech or its recording. `secondaryAction` follows it.
 */
export default function DebriefTabs({
	detail,
	mistakes,
	phraseCount,
	tabName,
	onTabChange,
	secondaryAction,
	children,
}) {
	const styles = useDebriefStyles();
	const { listRef, minContentHeight, measureList, measureHeader, collapseHeader } = useCollapsingHeader();
	const isTranscriptSelected = tabName === 'transcript';
	// With large text the tabs scroll, and the count would push the third one out of view.
	const isCountShown = !useHasLargeText() && phraseCount > 0;
	const tabOptions = [
		{ value: 'english', label: isCountShown ? `Inglese (${phraseCount})` : 'Inglese' },
		{ value: 'strategy', label: 'Strategia' },
		{ value: 'transcript', label: 'Trascrizione' },
	];

	function selectTab(nextTabName) {
		onTabChange(nextTabName);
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
			{tabName === 'english' && <EnglishTab detail={detail} mistakes={mistakes} />}
			{tabName === 'strategy' && <StrategyTab detail={detail} />}
			{secondaryAction}
			<AiDisclosure detail={detail} mistakes={mistakes} />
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
