import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext.js';
import { createChartScale, findNearestPoint } from '../../domain/progress/chartScale.js';
import { addDays, countDaysBetween } from '../../domain/time/localDate.js';
import { useAnimatedProgress } from '../../hooks/ui/useAnimation.js';
import { CHART_HEIGHT, CHART_INSETS, useProgressStyles } from '../../styles/screens/progress.js';
import { FONTS, SPACING } from '../../styles/tokens.js';
import { formatShortDate } from '../../utils/formatDate.js';
import { summarizeSeries } from '../../utils/progressMessages.js';

const LABEL_FONT_SIZE = 11;
// With more points than this, their markers would hide the line.
const MAX_MARKER_COUNT = 16;
// A touch that first moves this far horizontally selects points. One that does so vertically scrolls the screen.
const DRAG_THRESHOLD = 6;

function AxisLabel({ color = 'textMuted', ...textProps }) {
	const colors = usePalette();

	// `dy` centres the text on `y`.
	return (
		<Text
			dy={LABEL_FONT_SIZE / 3}
			fill={colors[color]}
			fontFamily={FONTS.medium}
			fontSize={LABEL_FONT_SIZE}
			{...textProps}
		/>
	);
}

function TargetBand({ band, scale }) {
	const colors = usePalette();
	const { left, right } = scale.bounds;
	const top = scale.getY(band.max);

	return (
		<>
			<Rect
				x={left}
				y={top}
				width={right - left}
				height={scale.getY(band.min) - top}
				fill={colors.successTint}
			/>
			<AxisLabel x={left + SPACING.sm} y={top + SPACING.md} color="success" fontFamily={FONTS.semibold}>
				{band.label}
			</AxisLabel>
		</>
	);
}

function buildDateTicks(today, lastDayIndex) {
	if (lastDayIndex === 0) {
		return [{ dayIndex: 0, label: 'oggi', anchor: 'middle' }];
	}
	const formatDay = (dayIndex) => formatShortDate(addDays(today, dayIndex - lastDayIndex));
	const middleIndex = Math.floor(lastDayIndex / 2);

	return [
		{ dayIndex: 0, label: formatDay(0), anchor: 'start' },
		...(middleIndex > 0 ? [{ dayIndex: middleIndex, label: formatDay(middleIndex), anchor: 'middle' }] : []),
		{ dayIndex: lastDayIndex, label: 'oggi', anchor: 'end' },
	];
}

function ChartAxes({ metric, axis, dateTicks, scale, width }) {
	const colors = usePalette();
	const { left, right } = scale.bounds;

	return (
		<Svg width={width} height={CHART_HEIGHT}>
			{axis.ticks.map((tick) => (
				<G key={tick} transform={`translate(0 ${scale.getY(tick)})`}>
					<Line x1={left} x2={right} stroke={colors.divider} />
					<AxisLabel>{metric.formatTick(tick)}</AxisLabel>
				</G>
			))}
			{metric.band && <TargetBand band={metric.band} scale={scale} />}
			{dateTicks.map(({ dayIndex, label, anchor }) => (
				<AxisLabel key={dayIndex} x={scale.getX(dayIndex)} y={CHART_HEIGHT - SPACING.sm} textAnchor={anchor}>
					{label}
				</AxisLabel>
			))}
		</Svg>
	);
}

/** Reveals the line through `positions` from left to right, and highlights `activePosition`. */
function ChartLine({ positions, activePosition, hasCursor, bounds, tone, width }) {
	const styles = useProgressStyles();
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

function getPlotBounds(width) {
	const { top, right, bottom, left } = CHART_INSETS;
	return { top, left, right: width - right, bottom: CHART_HEIGHT - bottom };
}

/** A tap or a horizontal drag selects the nearest point. A tap on `selectedPoint` calls `onSelectDate(null)`. */
export default function LineChart({ metric, series, today, selectedPoint, onSelectDate }) {
	const styles = useProgressStyles();
	const [width, setWidth] = useState(0);
	const axis = metric.buildAxis(series.map((point) => point[metric.name]));
	const lastDayIndex = countDaysBetween(series[0].date, today);
	const scale = createChartScale({ bounds: getPlotBounds(width), lastDayIndex, axis });

	function getPosition(point) {
		return { x: scale.getX(point.dayIndex), y: scale.getY(point[metric.name]) };
	}

	function selectPoint({ x }) {
		onSelectDate(findNearestPoint(series, scale, x).date);
	}

	function togglePoint({ x }) {
		const point = findNearestPoint(series, scale, x);
		onSelectDate(point === selectedPoint ? null : point.date);
	}

	const panGesture = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
		.failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
		.onUpdate(selectPoint)
		.withTestId(`${metric.name}-pan`);
	const tapGesture = Gesture.Tap()
		.runOnJS(true)
		.maxDistance(DRAG_THRESHOLD)
		.onStart(togglePoint)
		.withTestId(`${metric.name}-tap`);

	return (
		<GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
			<View
				accessible
				role="img"
				aria-label={summarizeSeries(metric, series)}
				onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
				style={styles.chart}
			>
				{width > 0 && (
					<>
						<ChartAxes
							metric={metric}
							axis={axis}
							dateTicks={buildDateTicks(today, lastDayIndex)}
							scale={scale}
							width={width}
						/>
						<ChartLine
							positions={series.map(getPosition)}
							activePosition={getPosition(selectedPoint ?? series.at(-1))}
							hasCursor={Boolean(selectedPoint)}
							bounds={scale.bounds}
							tone={metric.tone}
							width={width}
						/>
					</>
				)}
			</View>
		</GestureDetector>
	);
}
