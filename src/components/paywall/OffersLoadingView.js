import { STORE_NAME } from '../../utils/subscriptionMessages.js';
import ScreenTitle from '../ui/ScreenTitle.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import SkeletonCard from '../ui/SkeletonCard.js';
import TopBar from '../ui/TopBar.js';

export default function OffersLoadingView() {
	return (
		<ScrollScreen header={<TopBar exitType="close" />}>
			<ScreenTitle title="Scegli il tuo piano" subtitle={`Carichiamo i prezzi da ${STORE_NAME}…`} />
			<SkeletonCard />
			<SkeletonCard opacity={0.6} />
		</ScrollScreen>
	);
}
