import { useMemo } from 'react';
import { View } from 'react-native';
import InlineCorrection from '../../components/rehearsal/InlineCorrection.js';
import ReportButton from '../../components/report/ReportButton.js';
import AppButton from '../../components/ui/AppButton.js';
import AppText from '../../components/ui/AppText.js';
import ListSection from '../../components/ui/ListSection.js';
import NoticeBanner from '../../components/ui/NoticeBanner.js';
import PhraseSection from '../../components/ui/PhraseSection.js';
import PlayButton from '../../components/ui/PlayButton.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import ShareTextButton from '../../components/ui/ShareTextButton.js';
import TopBar from '../../components/ui/TopBar.js';
import { useServices } from '../../context/ServicesContext.js';
import { getRehearsal, listMistakes } from '../../domain/records/selectors.js';
import { buildRehearsalNotes } from '../../domain/scenario/rehearsalNotes.js';
import { useRehearsalLinks } from '../../hooks/scenario/useRehearsalLinks.js';
import { useAreMistakesLoaded, useRecords } from '../../hooks/useRecords.js';
import { layouts } from '../../styles/layouts.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';
import {
	formatFigure,
	formatSharedNotes,
	getObjectionsTitle,
	NOTES_AI_DISCLOSURE,
	NOTES_SECTION_TITLES,
} from '../../utils/rehearsalMessages.js';

function NoteRow({ spokenText, children }) {
	const styles = useScenarioStyles();

	return (
		<View style={styles.listRow}>
			<View style={layouts.fill}>{children}</View>
			<PlayButton text={spokenText} />
		</View>
	);
}

function FigureRow({ figure }) {
	return (
		<NoteRow spokenText={figure.english}>
			<AppText variant="bodyStrong">{formatFigure(figure)}</AppText>
			<AppText variant="secondary" color="textMuted" isEnglish>
				{figure.english}
			</AppText>
		</NoteRow>
	);
}

function ObjectionRow({ objection, answer }) {
	return (
		<NoteRow spokenText={answer ?? objection}>
			{answer !== null && (
				<AppText variant="secondary" color="textMuted" isEnglish>
					“{objection}”
				</AppText>
			)}
			<AppText variant="bodyStrong" isEnglish>
				{answer ?? `“${objection}”`}
			</AppText>
		</NoteRow>
	);
}

export default function RehearsalNotesScreen({ route }) {
	const { clock } = useServices();
	const rehearsal = useRecords(getRehearsal, route.params.rehearsalId);
	// The figures and the answers do not wait for the mistakes, whose section appears once they are loaded.
	const areMistakesLoaded = useAreMistakesLoaded();
	const mistakes = useRecords(listMistakes);
	const { openWarmUp } = useRehearsalLinks(rehearsal);
	const { scenario } = rehearsal;
	const notes = useMemo(
		() =>
			buildRehearsalNotes({
				scenario,
				mistakes: areMistakesLoaded ? mistakes : [],
				now: new Date(clock.now()),
			}),
		[areMistakesLoaded, clock, mistakes, scenario]
	);
	const notesText = formatSharedNotes(notes);

	return (
		<ScrollScreen
			header={
				<TopBar
					title="La tua scheda"
					trailing={<ShareTextButton label="Condividi la scheda" text={notesText} />}
				/>
			}
			footer={<AppButton label="Riscaldati · 2 minuti" icon="flame" onPress={openWarmUp} />}
		>
			<NoticeBanner icon="flag" tone="violet" message={notes.goal} />
			<ListSection title={NOTES_SECTION_TITLES.figures}>
				{notes.figures.map((figure, index) => (
					<FigureRow key={index} figure={figure} />
				))}
			</ListSection>
			<ListSection title={getObjectionsTitle(notes.objections)}>
				{notes.objections.map(({ objection, answer }, index) => (
					<ObjectionRow key={index} objection={objection} answer={answer} />
				))}
			</ListSection>
			<ListSection title={NOTES_SECTION_TITLES.usualMistakes}>
				{notes.usualMistakes.map(({ id, said, native }) => (
					<NoteRow key={id} spokenText={native}>
						<InlineCorrection said={said} native={native} />
					</NoteRow>
				))}
			</ListSection>
			<PhraseSection title={NOTES_SECTION_TITLES.keyPhrases} phrases={notes.keyPhrases} />
			<View style={layouts.row}>
				<AppText variant="caption" color="textMuted" style={layouts.fill}>
					{NOTES_AI_DISCLOSURE}
				</AppText>
				<ReportButton label="Segnala questa scheda" contentType="scenario" content={notesText} />
			</View>
		</ScrollScreen>
	);
}
