import { getTrialDates } from '../../domain/access/trial.js';
import { useToday } from '../../hooks/useClockValue.js';
import { formatLongDate } from '../../utils/formatDate.js';
import FeatureList from './FeatureList.js';

export default function TrialTimeline({ trialDays }) {
	const { reminderDate, firstChargeDate } = getTrialDates(useToday(), trialDays);
	const steps = [
		{ icon: 'lock-open', tone: 'accent', title: 'Oggi', description: 'Call su misura, debrief e ripassi' },
		{
			icon: 'notifications',
			tone: 'warning',
			title: formatLongDate(reminderDate),
			description: 'Ti ricordiamo che la prova sta finendo',
		},
		{
			icon: 'star',
			tone: 'success',
			title: formatLongDate(firstChargeDate),
			description: 'Parte l’abbonamento, se non disdici',
		},
	];

	return <FeatureList items={steps} isTimeline />;
}
