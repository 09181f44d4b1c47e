import ScrollScreen from '../ui/ScrollScreen.js';
import SkeletonCard from '../ui/SkeletonCard.js';
import DebriefTopBar from './DebriefTopBar.js';

const CARD_OPACITIES = [1, 0.7, 0.4];

/** The loading screen. `children` is what is already known, and appears above the skeleton cards. */
export default function DebriefSkeleton({ call, children }) {
	return (
		<ScrollScreen header={<DebriefTopBar call={call} />}>
			{children}
			{CARD_OPACITIES.map((opacity) => (
				<SkeletonCard key={opacity} opacity={opacity} />
			))}
		</ScrollScreen>
	);
}
