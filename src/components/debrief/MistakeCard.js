import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { MISTAKE_PATTERNS } from '../../../constants/mistakePatterns.js';
import { useServices } from '../../context/ServicesContext.js';
import { listMistakes } from '../../domain/records/selectors.js';
import { getPatternOccurrenceNumber } from '../../domain/scenario/weakPoints.js';
import { useRecords, useRecordStore } from '../../hooks/useRecords.js';
import { dismissMistake } from '../../services/debriefs.js';
import { layouts } from '../../styles/layouts.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { formatMistake } from '../../utils/debriefText.js';
import SaveMistakeToggle from '../repairs/SaveMistakeToggle.js';
import { buildReportAction } from '../report/ReportForm.js';
import AppText from '../ui/AppText.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import { ConfirmForm } from '../ui/ConfirmDialog.js';
import MenuButton from '../ui/MenuButton.js';
import PlayButton from '../ui/PlayButton.js';
import ScalePressable from '../ui/ScalePressable.js';
import StackedCorrection from '../ui/StackedCorrection.js';
import Tag from '../ui/Tag.js';

function PatternTags({ mistake, debriefMistakeIds }) {
	const styles = useDebriefStyles();
	const navigation = useNavigation();
	const mistakes = useRecords(listMistakes);
	const { patternId, category } = mistake;
	const { label } = MISTAKE_PATTERNS[patternId];
	const occurrenceNumber = getPatternOccurrenceNumber({ mistake, mistakes, debriefMistakeIds });

	return (
		<>
			<ScalePressable
				aria-label={`${label}: vedi la regola`}
				onPress={() => navigation.navigate('MistakePattern', { patternId })}
				style={styles.patternLink}
			>
				<Tag label={`${label}\u00A0›`} tone={MISTAKE_CATEGORIES[category].tone} />
			</ScalePressable>
			{occurrenceNumber > 1 && <Tag label={`${occurrenceNumber}ª volta`} tone="danger" />}
		</>
	);
}

function MistakeMenu({ mistake }) {
	const { clock } = useServices();
	const recordStore = useRecordStore();
	const saidText = (
		<CaptionedText caption="Abbiamo sentito">
			<AppText isEnglish>{mistake.said}</AppText>
		</CaptionedText>
	);
	const dismissAction = {
		icon: 'ear',
		title: 'Non l’ho detto',
		description: 'Forse abbiamo sentito male',
		renderForm: (closeMenu) => (
			<ConfirmForm
				message="Togliamo l’errore dal debrief, dai ripassi e dai punti deboli, e ricalcoliamo il punteggio."
				confirmLabel="Togli l’errore"
				isDestructive
				onConfirm={() => dismissMistake({ recordStore, clock, mistake })}
				onCancel={closeMenu}
			>
				<Card>{saidText}</Card>
			</ConfirmForm>
		),
	};
	const reportAction = buildReportAction({
		title: 'Segnala questa correzione',
		contentType: 'debrief',
		content: formatMistake(mistake),
	});

	return (
		<MenuButton
			label={`Altre azioni: ${mistake.native}`}
			color="textMuted"
			title="Qualcosa non torna?"
			actions={[dismissAction, reportAction]}
		>
			{saidText}
		</MenuButton>
	);
}

export default function MistakeCard({ mistake, debriefMistakeIds }) {
	const styles = useDebriefStyles();

	return (
		<Card style={styles.mistakeCard}>
			<View style={layouts.row}>
				<View style={styles.mistakeTags}>
					{mistake.patternId in MISTAKE_PATTERNS ? (
						<PatternTags mistake={mistake} debriefMistakeIds={debriefMistakeIds} />
					) : (
						<Tag {...MISTAKE_CATEGORIES[mistake.category]} />
					)}
				</View>
				<MistakeMenu mistake={mistake} />
			</View>
			<View style={layouts.row}>
				<View style={layouts.fill}>
					<StackedCorrection said={mistake.said} native={mistake.native} variant="label" />
				</View>
				<PlayButton text={mistake.native} />
			</View>
			<AppText variant="secondary" color="textMuted" style={styles.explanation}>
				{mistake.explanationIt}
			</AppText>
			<SaveMistakeToggle mistake={mistake} />
		</Card>
	);
}
