import { useState } from 'react';
import { View } from 'react-native';
import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { diffPhrases } from '../../domain/text/wordDiff.js';
import { useMistakeActions } from '../../hooks/debrief/useMistakeActions.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import AppText from '../ui/AppText.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';
import Divider from '../ui/Divider.js';
import MarkedPhrase from '../ui/MarkedPhrase.js';
import PhraseRow from '../ui/PhraseRow.js';
import Tag from '../ui/Tag.js';
import TextLink from '../ui/TextLink.js';
import ToggleRow from '../ui/ToggleRow.js';

export default function MistakeCard({ mistake }) {
	const styles = useDebriefStyles();
	const { setSaved, confirmDismissal } = useMistakeActions(mistake);
	const [isDialogOpen, setIsDialogOpen] = useState(false);
	const { saidParts, nativeParts } = diffPhrases(mistake.said, mistake.native);

	return (
		<Card style={styles.mistakeCard}>
			<View style={styles.mistakeHeader}>
				<Tag {...MISTAKE_CATEGORIES[mistake.category]} />
				<TextLink label="Non l’ho detto" onPress={() => setIsDialogOpen(true)} />
			</View>
			<CaptionedText caption="Hai detto">
				<MarkedPhrase parts={saidParts} mark="removed" />
			</CaptionedText>
			<PhraseRow caption="Un madrelingua direbbe" text={mistake.native}>
				<MarkedPhrase parts={nativeParts} mark="added" variant="label" />
			</PhraseRow>
			<AppText variant="secondary" color="textMuted">
				{mistake.explanationIt}
			</AppText>
			<View style={styles.mistakeFooter}>
				<Divider />
				<ToggleRow
					title="Salva nei ripassi"
					switchLabel={`Salva nei ripassi: ${mistake.native}`}
					isOn={mistake.saved}
					onChange={setSaved}
				/>
			</View>
			{isDialogOpen && (
				<ConfirmDialog
					title="Abbiamo sentito male?"
					message="Se non hai detto questa frase, togliamo l’errore dal debrief, dai ripassi e dai punti deboli, e ricalcoliamo il punteggio."
					confirmLabel="Togli l’errore"
					isDestructive
					onConfirm={confirmDismissal}
					onCancel={() => setIsDialogOpen(false)}
				>
					<Card>
						<AppText isEnglish>{mistake.said}</AppText>
					</Card>
				</ConfirmDialog>
			)}
		</Card>
	);
}
