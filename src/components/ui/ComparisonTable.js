import { StyleSheet, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { MAX_FONT_SCALES, SPACING } from '../../styles/tokens.js';
import AppText from './AppText.js';
import ListGroup from './ListGroup.js';

function TableCell(textProps) {
	return (
		<AppText
			align="right"
			maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			style={layouts.fill}
			{...textProps}
		/>
	);
}

/** `rows` is `[{ label, cells }]`, with one `{ text, color?, spokenText? }` for each of `columnTitles`. */
export default function ComparisonTable({ columnTitles, rows }) {
	function describeRow({ label, cells }) {
		const cellTexts = cells.map((cell, index) => `${columnTitles[index]}: ${cell.spokenText ?? cell.text}`);
		return [label, ...cellTexts].join('. ');
	}

	return (
		<ListGroup>
			<View aria-hidden style={styles.header}>
				<View style={layouts.fill} />
				{columnTitles.map((title) => (
					<TableCell key={title} variant="caption" color="textMuted">
						{title}
					</TableCell>
				))}
			</View>
			{rows.map((row, rowIndex) => (
				<View key={rowIndex} accessible aria-label={describeRow(row)} style={styles.row}>
					<TableCell variant="secondary" align="left">
						{row.label}
					</TableCell>
					{row.cells.map(({ text, color }, index) => (
						<TableCell key={index} variant="secondaryStrong" color={color}>
							{text}
						</TableCell>
					))}
				</View>
			))}
		</ListGroup>
	);
}

const styles = StyleSheet.create({
	header: { ...layouts.tightRow, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
	row: { ...layouts.tightRow, paddingVertical: SPACING.md },
});
