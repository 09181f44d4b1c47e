import { View } from 'react-native';
import { getAccent } from '../../../constants/accents.js';
import { SLOW_REPLAY_SPEED } from '../../domain/drills/earVoices.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import { formatDecimal } from '../../utils/formatNumber.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import PulsingWaveform from '../ui/PulsingWaveform.js';
import ScalePressable from '../ui/ScalePressable.js';
import Waveform from '../ui/Waveform.js';
import DrillHero from './DrillHero.js';

/** The heading of an ear item, with the voice and the replay controls of `player`, the result of useEarPlayer. */
export default function EarPlayer({ player, title, tone = 'accent' }) {
	const { voice, speedLabel, currentUtterance, playSentence } = player;
	const styles = useDrillStyles();
	const isSpeaking = currentUtterance !== null;

	return (
		<DrillHero
			tone={tone}
			portrait={{ name: voice.id, isSpeaking }}
			title={title}
			subtitle={`${getAccent(voice.language).accentLabel} · ${speedLabel}`}
		>
			<View style={styles.playerControls}>
				<ScalePressable aria-label="Riascolta" onPress={() => playSentence()} style={styles.playerButton}>
					<AppIcon name={isSpeaking ? 'volume-high' : 'play'} size={24} color="onFill" />
				</ScalePressable>
				{isSpeaking ? <PulsingWaveform /> : <Waveform />}
				<ScalePressable
					aria-label="Riascolta più lentamente"
					onPress={() => playSentence({ speed: SLOW_REPLAY_SPEED })}
					style={[styles.playerButton, styles.slowPlayerButton]}
				>
					<AppText variant="bodyStrong" color="accent" allowFontScaling={false}>
						{formatDecimal(SLOW_REPLAY_SPEED)}×
					</AppText>
				</ScalePressable>
			</View>
		</DrillHero>
	);
}
