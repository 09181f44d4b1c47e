import { View } from 'react-native';
import { CALL_TYPES } from '../../../constants/callTypes.js';
import { MAX_CALL_DURATION_MS, WRAP_UP_START_MS } from '../../domain/call/callRules.js';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units.js';
import { useElapsedSeconds } from '../../hooks/call/useTimerSeconds.js';
import { layouts } from '../../styles/layouts.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES, SIZES } from '../../styles/tokens.js';
import { formatCount, formatTimer } from '../../utils/formatNumber.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import ScalePressable from '../ui/ScalePressable.js';
import ControlCircle from './ControlCircle.js';

function HeaderButton({ icon, label, onPress }) {
	return (
		<ScalePressable aria-label={label} onPress={onPress}>
			<ControlCircle size={SIZES.touchTarget} fill="card">
				<AppIcon name={icon} />
			</ControlCircle>
		</ScalePressable>
	);
}

function CallTimer({ scenario, getElapsedMs }) {
	const styles = useCallStyles();
	const elapsedMs = useElapsedSeconds(getElapsedMs) * SECOND_MS;
	const minutesText = formatCount(Math.floor(elapsedMs / MINUTE_MS), 'minuto', 'minuti');
	const isWrappingUp = elapsedMs >= WRAP_UP_START_MS;

	return (
		<View style={layouts.fill}>
			<AppText
				variant="label"
				align="center"
				aria-label={`${minutesText} su ${MAX_CALL_DURATION_MS / MINUTE_MS}`}
				maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
				style={styles.tabularFigures}
			>
				{formatTimer(elapsedMs)}
			</AppText>
			<AppText
				variant="caption"
				color={isWrappingUp ? 'warning' : 'textMuted'}
				align="center"
				maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			>
				{isWrappingUp
					? 'Ultimo minuto: fissa il prossimo passo'
					: `${CALL_TYPES[scenario.callType].label} · Livello ${scenario.difficulty}`}
			</AppText>
		</View>
	);
}

export default function CallHeader({ scenario, getElapsedMs, onOpenSheet }) {
	const styles = useCallStyles();

	return (
		<View style={styles.header}>
			<HeaderButton icon="options" label="Opzioni" onPress={() => onOpenSheet('options')} />
			<CallTimer scenario={scenario} getElapsedMs={getElapsedMs} />
			<HeaderButton icon="document-text" label="Appunti" onPress={() => onOpenSheet('notes')} />
		</View>
	);
}
