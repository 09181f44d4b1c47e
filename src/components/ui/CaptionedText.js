import { View } from 'react-native';
import AppText from './AppText.js';

export default function CaptionedText({ caption, style, children }) {
	return (
		<View style={style}>
			<AppText variant="caption" color="textMuted">
				{caption}
			</AppText>
			{children}
		</View>
	);
}
