import { useMemo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { buildPortraitSvg } from '../../utils/portraitSvg.js';

/** The face of the counterpart `name`. It is decorative, so the name must also appear as text. */
export default function Portrait({ name, size, mood, isSpeaking, gesture }) {
	const svg = useMemo(
		() => buildPortraitSvg({ name, mood, isSpeaking, gesture }),
		[name, mood, isSpeaking, gesture]
	);

	return (
		<View aria-hidden style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden' }}>
			<SvgXml xml={svg} width={size} height={size} />
		</View>
	);
}
