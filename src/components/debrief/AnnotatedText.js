import { Fragment } from 'react';
import { formatSeconds } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';
import MarkedText from '../ui/MarkedText.js';

const MARKS_BY_PART_TYPE = { filler: 'hesitation', mistake: 'removed', omission: 'incomplete' };

function renderPart(part, index) {
	if (part.type === 'plain') {
		return part.text;
	}
	if (part.type === 'pause') {
		return (
			<Fragment key={index}>
				{' '}
				<MarkedText mark="hesitation">{`pausa\u00A0${formatSeconds(part.durationMs)}`}</MarkedText>
			</Fragment>
		);
	}
	return (
		<MarkedText key={index} mark={MARKS_BY_PART_TYPE[part.type]}>
			{part.text}
		</MarkedText>
	);
}

/** The user's English, from the `parts` of annotateText. */
export default function AnnotatedText({ parts, ...textProps }) {
	return (
		<AppText isEnglish {...textProps}>
			{parts.map(renderPart)}
		</AppText>
	);
}
