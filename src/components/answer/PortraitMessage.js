import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import Portrait from '../ui/Portrait.js';
import StatusMessage from '../ui/StatusMessage.js';

/** Selects the portrait of a screen that has no counterpart. The name is never shown. */
export const DEFAULT_PORTRAIT_NAME = 'Sam Whitfield';

/** A StatusMessage with a portrait in place of its icon. */
export default function PortraitMessage({ gesture, title, description }) {
	const portraitSize = useIsCompactLayout() ? 80 : 112;
	const portrait = <Portrait name={DEFAULT_PORTRAIT_NAME} size={portraitSize} gesture={gesture} />;

	return <StatusMessage illustration={portrait} title={title} description={description} />;
}
