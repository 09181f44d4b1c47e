import { View } from 'react-native';
import { getAccent } from '../../../constants/accents.js';
import { SLOW_REPLAY_SPEED } from '../../domain/drills/earVoices.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import { formatDecimal } from '../../utils/formatNumber.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import PulsingWaveform from '../ui/PulsingWaveform.js';
import ScalePressable from '../ui/ScalePressable.js';
import Tag from '../ui/Tag.js';
import Waveform from '../ui/Waveform.js';

/** The replay controls of `player`, the result of useEarPlayer. */
export default function EarPlayer({ player, speedLabel }) {
	const { voice, currentUtterance, playSentence } = player;
	const styles = useDrillStyles();
	const buttonSize = useIsCompactLayout() ? 48 : 64;
	const buttonStyle = [styles.playerButton, { width: buttonSize, height: buttonSize }];

	return (
		<Card style={styles.player}>
			<View style={styles.playerControls}>
				<ScalePressable aria-label="Riascolta" onPress={() => playSentence()} style={buttonStyle}>
					<AppIcon name={currentUtterance ? 'volume-high' : 'play'} size={26} color="onFill" />
				</ScalePressable>
				{currentUtterance ? <PulsingWaveform /> : <Waveform />}
				<ScalePressable
					aria-label="Riascolta più lentamente"
					onPress={() => playSentence({ speed: SLOW_REPLAY_SPEED })}
					style={[buttonStyle, styles.slowPlayerButton]}
				>
					<AppText variant="bodyStrong" color="accent" allowFontScaling={false}>
						{formatDecimal(SLOW_REPLAY_SPEED)}×
					</AppText>
				</ScalePressable>
			</View>
			<View style={styles.playerTags}>
				<Tag label={getAccent(voice.language).accentLabel} tone="violet" />
				<Tag label={speedLabel} tone="warning" />
			</View>
		</Card>
	);
}
