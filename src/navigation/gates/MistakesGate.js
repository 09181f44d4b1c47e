import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SkeletonCard from '../../components/ui/SkeletonCard.js';
import { useAreMistakesLoaded } from '../../hooks/useRecords.js';

/** The mistakes load right after Home opens, so this skeleton appears only with a very long history. */
export default function MistakesGate({ children }) {
	if (useAreMistakesLoaded()) {
		return children;
	}
	return (
		<ScrollScreen>
			<SkeletonCard />
			<SkeletonCard opacity={0.5} />
		</ScrollScreen>
	);
}
