// UNBUILT
export default function SubscriptionScreen() {
	return null;
}
