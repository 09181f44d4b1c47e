import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import ScalePressable from '../ui/ScalePressable.js';

function PairSide({ side, player }) {
	const styles = useDrillStyles();
	const isPlaying = player.currentUtterance?.text === side.spokenText;
	const color = isPlaying ? 'onFill' : 'accent';

	return (
		<ScalePressable
			aria-label={`Ascolta: ${side.text}`}
			onPress={() => player.playSentence({ text: side.spokenText })}
			style={[styles.pairSide, isPlaying && styles.playingPairSide]}
		>
			<AppIcon name="volume-high" color={color} />
			<AppText variant="label" color={color} isEnglish style={layouts.shrink}>
				{side.text}
			</AppText>
		</ScalePressable>
	);
}

/** Plays the same sentence with either side of `pair`, in the voice of `player`. */
export default function ConfusedPair({ pair, player }) {
	return (
		<View style={layouts.wrappingRow}>
			{pair.map((side) => (
				<PairSide key={side.text} side={side} player={player} />
			))}
		</View>
	);
}
