import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext.js';
import { getPeriodStartDate } from '../../domain/progress/dailySeries.js';
import { addDays } from '../../domain/time/localDate.js';
import { CHART_HEIGHT } from '../../styles/screens/progress.js';
import { FONTS, SPACING } from '../../styles/tokens.js';
import { formatShortDate } from '../../utils/formatDate.js';

const LABEL_FONT_SIZE = 11;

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

function buildDateTicks(period) {
	const startDate = getPeriodStartDate(period);
	const lastIndex = period.dayCount - 1;
	const middleIndex = Math.floor(lastIndex / 2);

	return [
		{ dayIndex: 0, label: formatShortDate(startDate), anchor: 'start' },
		{ dayIndex: middleIndex, label: formatShortDate(addDays(startDate, middleIndex)), anchor: 'middle' },
		{ dayIndex: lastIndex, label: 'oggi', anchor: 'end' },
	];
}

export default function ChartAxes({ metric, axis, period, scale, width }) {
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
			{buildDateTicks(period).map(({ dayIndex, label, anchor }) => (
				<AxisLabel key={dayIndex} x={scale.getX(dayIndex)} y={CHART_HEIGHT - SPACING.sm} textAnchor={anchor}>
					{label}
				</AxisLabel>
			))}
		</Svg>
	);
}
