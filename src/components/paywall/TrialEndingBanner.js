// UNBUILT
export default function TrialEndingBanner() {
	return null;
}
