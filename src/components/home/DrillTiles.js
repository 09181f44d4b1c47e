import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DRILL_MODES } from '../../../constants/drillModes.js';
import { usePalette } from '../../context/PaletteContext.js';
import { findBestDrillSession } from '../../domain/progress/activity.js';
import { getTint } from '../../styles/palettes.js';
import { useHomeStyles } from '../../styles/screens/home.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import EqualColumns from '../ui/EqualColumns.js';
import ScalePressable from '../ui/ScalePressable.js';

const MIN_TILE_WIDTH = 84;
const ESTIMATED_MINUTES = { quickReply: 3, chunk: 4, ear: 3 };

/** `drillSession` is today's best finished session of `mode`, or null. */
function DrillTile({ mode, drillSession }) {
	const styles = useHomeStyles();
	const colors = usePalette();
	const navigation = useNavigation();
	const { label, icon, tone, routeName } = DRILL_MODES[mode];
	const statusText = drillSession
		? `${drillSession.correct} su ${drillSession.items}`
		: `${ESTIMATED_MINUTES[mode]} min`;

	return (
		<ScalePressable
			aria-label={label}
			aria-valuetext={drillSession ? `Fatto oggi: ${statusText}` : `Circa ${ESTIMATED_MINUTES[mode]} minuti`}
			onPress={() => navigation.navigate(routeName)}
			style={[styles.drillTile, { backgroundColor: getTint(colors, tone) }]}
		>
			<AppIcon name={icon} size={22} color={tone} />
			<AppText variant="secondaryStrong">{label.replace(' ', '\n')}</AppText>
			<View style={styles.drillStatus}>
				{drillSession && <AppIcon name="checkmark-circle" size={14} color={tone} />}
				<AppText variant="caption" color={tone}>
					{statusText}
				</AppText>
			</View>
		</ScalePressable>
	);
}

export default function DrillTiles({ drillSessions, today }) {
	return (
		<EqualColumns minWidth={MIN_TILE_WIDTH}>
			{Object.keys(DRILL_MODES).map((mode) => (
				<DrillTile key={mode} mode={mode} drillSession={findBestDrillSession(drillSessions, mode, today)} />
			))}
		</EqualColumns>
	);
}
