import IconBadge from '../ui/IconBadge.js';
import Portrait from '../ui/Portrait.js';

/** The counterpart's portrait, or a calendar icon while `scenario`, which names the counterpart, is null. */
export default function RehearsalAvatar({ scenario, size, mood }) {
	if (scenario === null) {
		return <IconBadge icon="calendar" tone="violet" size={size} />;
	}
	return <Portrait name={scenario.counterpartName} size={size} mood={mood} />;
}
