import { CALL_TYPES } from '../../../constants/callTypes.js';
import IconBadge from '../ui/IconBadge.js';
import Portrait from '../ui/Portrait.js';

/** The counterpart's portrait, or the call type's icon when `counterpartName` is unknown. */
export default function CallAvatar({ callRecord, size }) {
	const { icon, tone } = CALL_TYPES[callRecord.callType];

	if (callRecord.counterpartName === null) {
		return <IconBadge icon={icon} tone={tone} size={size} />;
	}
	return <Portrait name={callRecord.counterpartName} size={size} />;
}
