import { LinearGradient } from 'expo-linear-gradient';
import { layouts } from '../../styles/layouts.js';
import { GRADIENTS } from '../../styles/palettes.js';
import AppText from './AppText.js';

function abbreviateName(name) {
	return name
		.split(' ')
		.slice(0, 2)
		.map((word) => word.charAt(0).toUpperCase())
		.join('');
}

export default function CounterpartAvatar({ name, size }) {
	return (
		<LinearGradient
			{...GRADIENTS.avatar}
			style={[layouts.centered, { width: size, height: size, borderRadius: size / 2 }]}
		>
			<AppText
				aria-hidden
				variant="label"
				color="onFill"
				allowFontScaling={false}
				style={{ fontSize: size * 0.35, lineHeight: size * 0.45 }}
			>
				{abbreviateName(name)}
			</AppText>
		</LinearGradient>
	);
}
