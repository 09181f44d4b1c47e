import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createChartScale, findNearestPoint } from '../../domain/progress/chartScale.js';
import { CHART_HEIGHT, CHART_INSETS, progressStyles as styles } from '../../styles/screens/progress.js';
import ChartAxes from './ChartAxes.js';
import ChartLine from './ChartLine.js';

// A touch that first moves this far horizontally selects points. One that does so vertically scrolls the screen.
const DRAG_THRESHOLD = 6;

function getPlotBounds(width) {
	const { top, right, bottom, left } = CHART_INSETS;
	return { top, left, right: width - right, bottom: CHART_HEIGHT - bottom };
}

/** A tap or a horizontal drag selects the nearest point. A tap on `selectedPoint` calls `onSelectDate(null)`. */
export default function LineChart({ metric, series, period, summary, selectedPoint, onSelectDate }) {
	const [width, setWidth] = useState(0);
	const axis = metric.buildAxis(series.map((point) => point[metric.name]));
	const scale = createChartScale({ bounds: getPlotBounds(width), dayCount: period.dayCount, axis });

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
				aria-label={summary}
				onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
				style={styles.chart}
			>
				{width > 0 && (
					<>
						<ChartAxes metric={metric} axis={axis} period={period} scale={scale} width={width} />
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
