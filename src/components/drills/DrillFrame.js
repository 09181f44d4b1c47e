import StepFrame from '../answer/StepFrame.js';

/** Shows the progress of `session`, the result of useDrillSession, and remounts `children` for each item. */
export default function DrillFrame({ session, children }) {
	return (
		<StepFrame
			stepNumber={session.itemIndex + 1}
			stepCount={session.items.length}
			contentKey={session.item.id}
		>
			{children}
		</StepFrame>
	);
}
