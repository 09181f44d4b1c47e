import { diffPhrases } from '../../domain/text/wordDiff.js';
import PhraseComparison from '../answer/PhraseComparison.js';

/** Compares the native phrase with `transcript` or, without one, with what was said in the call. */
export default function CorrectionCard({ mistake, transcript, shouldAutoPlay }) {
	const correction = diffPhrases(mistake.said, mistake.native);
	const { saidParts, nativeParts } = transcript ? diffPhrases(transcript, mistake.native) : correction;
	// An exact answer has no difference to mark, so the native phrase marks the original correction instead.
	const hasDifference = [...saidParts, ...nativeParts].some((part) => part.isChanged);

	return (
		<PhraseComparison
			text={mistake.native}
			nativeParts={hasDifference ? nativeParts : correction.nativeParts}
			saidCaption={transcript ? 'Abbiamo sentito' : 'In call avevi detto'}
			saidParts={saidParts}
			tip={mistake.explanationIt}
			shouldAutoPlay={shouldAutoPlay}
		/>
	);
}
