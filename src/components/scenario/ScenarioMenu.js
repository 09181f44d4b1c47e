import { useState } from 'react';
import ContentReportSheet from '../report/ContentReportSheet.js';
import AppButton from '../ui/AppButton.js';
import BottomSheet from '../ui/BottomSheet.js';
import IconBadge from '../ui/IconBadge.js';
import IconButton from '../ui/IconButton.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

function getReportedText({ title, userGoal, situationIt, counterpartName, company, keyPhrases }) {
	const phraseTexts = keyPhrases.map((phrase) => phrase.english);
	return [title, userGoal, situationIt, counterpartName, company, ...phraseTexts].join(' · ');
}

/** The menu button of the brief. Without `onReplace` it does not offer another scenario. */
export default function ScenarioMenu({ scenario, onReplace }) {
	const [openSheetName, setOpenSheetName] = useState(null);
	const closeSheet = () => setOpenSheetName(null);

	function replaceScenario() {
		closeSheet();
		onReplace();
	}

	return (
		<>
			<IconButton icon="ellipsis-horizontal" label="Altre azioni" onPress={() => setOpenSheetName('menu')} />
			{openSheetName === 'menu' && (
				<BottomSheet title={scenario.title} onClose={closeSheet}>
					<ListGroup>
						{onReplace && (
							<ListRow
								leading={<IconBadge icon="sparkles" />}
								title="Genera un altro scenario"
								description="Dello stesso tipo di call"
								onPress={replaceScenario}
							/>
						)}
						<ListRow
							leading={<IconBadge icon="flag" tone="danger" />}
							title="Segnala questo scenario"
							description="L’AI può sbagliare"
							onPress={() => setOpenSheetName('report')}
						/>
					</ListGroup>
					<AppButton label="Annulla" variant="text" onPress={closeSheet} />
				</BottomSheet>
			)}
			{openSheetName === 'report' && (
				<ContentReportSheet contentType="scenario" content={getReportedText(scenario)} onClose={closeSheet} />
			)}
		</>
	);
}
