import ScrollScreen from '../ui/ScrollScreen.js';
import SkeletonCard from '../ui/SkeletonCard.js';
import TopBar from '../ui/TopBar.js';

const CARD_OPACITIES = [1, 0.7, 0.4];

/** The loading screen. `children` is what is already known, and appears above the skeleton cards. */
export default function DebriefSkeleton({ title, children }) {
	return (
		<ScrollScreen header={<TopBar exitType="close" title={title} />}>
			{children}
			{CARD_OPACITIES.map((opacity) => (
				<SkeletonCard key={opacity} opacity={opacity} />
			))}
		</ScrollScreen>
	);
}
