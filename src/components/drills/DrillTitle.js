import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import AppText from '../ui/AppText.js';

export default function DrillTitle({ text }) {
	const variant = useIsCompactLayout() ? 'heading' : 'title';

	return (
		<AppText role="heading" variant={variant}>
			{text}
		</AppText>
	);
}
