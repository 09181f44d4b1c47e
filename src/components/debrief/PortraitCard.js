import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import Card from '../ui/Card.js';
import Portrait from '../ui/Portrait.js';

/** A card with the text `children` beside the portrait of the counterpart `name`. */
export default function PortraitCard({ name, tone, children }) {
	return (
		<Card accessible tone={tone} style={layouts.row}>
			<Portrait name={name} size={56} />
			<View style={layouts.fill}>{children}</View>
		</Card>
	);
}
