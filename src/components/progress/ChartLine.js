import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext.js';
import { useAnimatedProgress } from '../../hooks/ui/useAnimatedProgress.js';
import { CHART_HEIGHT, progressStyles as styles } from '../../styles/screens/progress.js';

// With more points than this, their markers would hide the line.
const MAX_MARKER_COUNT = 16;

/** Reveals the line through `positions` from left to right, and highlights `activePosition`. */
export default function ChartLine({ positions, activePosition, hasCursor, bounds, tone, width }) {
	const colors = usePalette();
	const color = colors[tone];
	const revealProgress = useAnimatedProgress(1);
	const revealStyle = useAnimatedStyle(() => ({ width: width * revealProgress.get() }));
	const linePath = `M${positions.map(({ x, y }) => `${x} ${y}`).join('L')}`;
	const areaPath = `${linePath}V${bounds.bottom}H${positions[0].x}Z`;
	const gradientId = `area-${tone}`;

	return (
		<Animated.View style={[styles.chartReveal, revealStyle]}>
			<Svg width={width} height={CHART_HEIGHT}>
				<Defs>
					<LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
						<Stop offset={0} stopColor={color} stopOpacity={0.2} />
						<Stop offset={1} stopColor={color} stopOpacity={0} />
					</LinearGradient>
				</Defs>
				<Path d={areaPath} fill={`url(#${gradientId})`} />
				{hasCursor && (
					<Line
						x1={activePosition.x}
						x2={activePosition.x}
						y1={bounds.top}
						y2={bounds.bottom}
						stroke={color}
						strokeDasharray="3 3"
					/>
				)}
				<Path
					d={linePath}
					fill="none"
					stroke={color}
					strokeWidth={2.5}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
				{positions.length <= MAX_MARKER_COUNT &&
					positions.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={2.75} fill={color} />)}
				<Circle cx={activePosition.x} cy={activePosition.y} r={10} fill={color} opacity={0.18} />
				<Circle
					cx={activePosition.x}
					cy={activePosition.y}
					r={5.5}
					fill={color}
					stroke={colors.card}
					strokeWidth={2}
				/>
			</Svg>
		</Animated.View>
	);
}
