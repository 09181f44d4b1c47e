import { buildReportAction } from '../report/ReportForm.js';
import MenuButton from '../ui/MenuButton.js';

function getReportedText({ title, userGoal, situationIt, counterpartName, company, keyPhrases }) {
	const phraseTexts = keyPhrases.map((phrase) => phrase.english);
	return [title, userGoal, situationIt, counterpartName, company, ...phraseTexts].join(' · ');
}

/** The menu button of the brief. Without `onReplace` it does not offer another scenario. */
export default function ScenarioMenu({ scenario, onReplace }) {
	const reportAction = buildReportAction({ contentType: 'scenario', content: getReportedText(scenario) });
	const replaceAction = {
		icon: 'sparkles',
		title: 'Genera un altro scenario',
		description: 'Stesso tipo di call, un’altra situazione',
		onPress: onReplace,
	};

	return (
		<MenuButton
			label="Altre azioni"
			title={scenario.title}
			actions={onReplace ? [replaceAction, reportAction] : [reportAction]}
		/>
	);
}
