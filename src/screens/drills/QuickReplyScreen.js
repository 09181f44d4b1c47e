// UNBUILT
export default function QuickReplyScreen() {
	return null;
}
