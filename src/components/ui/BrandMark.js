import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext.js';
import { GRADIENTS } from '../../styles/palettes.js';

// A square wave that becomes a sine wave. The images in assets/ use the same path.
const WAVE_PATH = 'M17 55H27V34H41V57C41 72 55 72 56.5 57L57.5 46C59 30 70 30 72 45C73 55 77 58 83 54';

export default function BrandMark({ size = 40 }) {
	const colors = usePalette();

	return (
		<LinearGradient
			aria-hidden
			{...GRADIENTS.brand}
			style={{ width: size, height: size, borderRadius: size / 4 }}
		>
			<Svg width={size} height={size} viewBox="0 0 100 100">
				<Path
					d={WAVE_PATH}
					fill="none"
					stroke={colors.onFill}
					strokeWidth={6.5}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			</Svg>
		</LinearGradient>
	);
}
