import { useServices } from '../../context/ServicesContext.js';
import { listWarmUpPhrases } from '../../domain/scenario/rehearsalNotes.js';
import { useRehearsalLinks } from '../../hooks/scenario/useRehearsalLinks.js';
import { useForegroundListener } from '../../hooks/useAppStateListener.js';
import { useAsyncValue } from '../../hooks/useAsyncValue.js';
import { formatCount } from '../../utils/formatNumber.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import SectionTitle from '../ui/SectionTitle.js';

function BlockedReminderBanner() {
	const { linking, reminders } = useServices();
	const { value: permission, reloadValue } = useAsyncValue(reminders.getPermission);
	useForegroundListener(reloadValue);

	if (permission === null || permission === 'granted') {
		return null;
	}
	return (
		<NoticeBanner
			icon="notifications-off"
			tone="warning"
			message="Attiva le notifiche per avere un promemoria il giorno della call."
			onPress={() => linking.openSettings()}
		/>
	);
}

/** The notes and the warm-up of `rehearsal`, which must have a scenario. */
export default function PreparationList({ rehearsal, today }) {
	const { openNotes, openWarmUp } = useRehearsalLinks(rehearsal);
	const phraseCount = listWarmUpPhrases(rehearsal.scenario).length;

	return (
		<>
			<SectionTitle title={rehearsal.date < today ? 'Da riusare' : 'Per arrivare al meglio'} />
			<ListGroup>
				<ListRow
					leading={<IconBadge icon="document-text" />}
					title="La tua scheda"
					description="Da tenere sotto gli occhi in call"
					onPress={openNotes}
				/>
				<ListRow
					leading={<IconBadge icon="flame" tone="warning" />}
					title="Riscaldamento"
					description={`${formatCount(phraseCount, 'frase', 'frasi')} ad alta voce · 2\u00A0minuti`}
					onPress={openWarmUp}
				/>
			</ListGroup>
			{rehearsal.date > today && <BlockedReminderBanner />}
		</>
	);
}
