import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import AppText from './AppText.js';
import CaptionedText from './CaptionedText.js';
import PlayButton from './PlayButton.js';

/** A captioned English phrase with a play button. `children` replaces the plain `text`, to mark words in it. */
export default function PhraseRow({ caption, text, children, ...playButtonProps }) {
	return (
		<View style={layouts.row}>
			<CaptionedText caption={caption} style={layouts.fill}>
				{children ?? (
					<AppText variant="label" isEnglish>
						{text}
					</AppText>
				)}
			</CaptionedText>
			<PlayButton text={text} {...playButtonProps} />
		</View>
	);
}
