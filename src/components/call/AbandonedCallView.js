import { MIN_DEBRIEF_DURATION_MS } from '../../domain/call/callRules.js';
import { useCallSizes } from '../../hooks/call/useCallSizes.js';
import { useAnimatedProgress } from '../../hooks/ui/useAnimatedProgress.js';
import { formatTimer } from '../../utils/formatNumber.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import Ring from '../ui/Ring.js';
import CallMessage from './CallMessage.js';
import CallResultFrame from './CallResultFrame.js';
import RedialButton from './RedialButton.js';

const DISPLAY_TEXT_MIN_RING_SIZE = 160;

function DurationRing({ durationMs }) {
	const sizes = useCallSizes();
	const animatedProgress = useAnimatedProgress(durationMs / MIN_DEBRIEF_DURATION_MS);

	return (
		<Ring animatedProgress={animatedProgress} size={sizes.ring} strokeWidth={sizes.ringStroke}>
			<AppText
				variant={sizes.ring < DISPLAY_TEXT_MIN_RING_SIZE ? 'heading' : 'display'}
				allowFontScaling={false}
			>
				{formatTimer(durationMs)}
			</AppText>
			<AppText variant="secondary" color="textMuted" allowFontScaling={false}>
				su {formatTimer(MIN_DEBRIEF_DURATION_MS)}
			</AppText>
		</Ring>
	);
}

/** `call` is the stored callRecord, or null when nothing was said. */
export default function AbandonedCallView({ scenario, callRecord, result, onOpenCall }) {
	const title = result.hasPauseExpired ? 'La pausa è scaduta' : 'Call troppo breve';
	const actions = (
		<>
			<RedialButton scenario={scenario} />
			{callRecord && <AppButton label="Leggi la trascrizione" variant="secondary" onPress={onOpenCall} />}
		</>
	);

	return (
		<CallResultFrame actions={actions}>
			<CallMessage illustration={<DurationRing durationMs={result.durationMs} />} title={title}>
				Per il debrief servono almeno 2 minuti.{'\n'}Il tuo livello resta com’era.
			</CallMessage>
		</CallResultFrame>
	);
}
