import { layouts } from '../../styles/layouts.js';
import AppText from '../ui/AppText.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import IconBadge from '../ui/IconBadge.js';

export default function QuickReplyPrompt({ prompt }) {
	return (
		<Card style={layouts.row}>
			<IconBadge icon="chatbubble-ellipses" />
			<CaptionedText caption="Il cliente dice" style={layouts.fill}>
				<AppText variant="label" isEnglish>
					{prompt}
				</AppText>
			</CaptionedText>
		</Card>
	);
}
