import AppText from '../ui/AppText.js';
import SectionTitle from '../ui/SectionTitle.js';

/** The title of a section whose figures follow the selected `period`. */
export default function PeriodSectionTitle({ title, period }) {
	return (
		<SectionTitle
			title={title}
			trailing={
				<AppText variant="secondary" color="textMuted">
					in {period.dayCount} giorni
				</AppText>
			}
		/>
	);
}
