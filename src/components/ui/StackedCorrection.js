import { diffCorrection } from '../../domain/text/wordDiff.js';
import MarkedPhrase from './MarkedPhrase.js';

/** `said` above `native`, with their differences marked. `variant` is the text variant of `native`. */
export default function StackedCorrection({ said, native, variant }) {
	const { saidParts, nativeParts } = diffCorrection(said, native);

	return (
		<>
			<MarkedPhrase
				parts={saidParts}
				mark="removed"
				variant="secondary"
				color="textMuted"
				accessibilityHint="Quello che hai detto"
			/>
			<MarkedPhrase
				parts={nativeParts}
				mark="added"
				variant={variant}
				accessibilityHint="La frase corretta"
			/>
		</>
	);
}
