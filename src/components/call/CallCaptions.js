import { useCallback, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { CAPTION_GAP, useCallStyles, USER_CAPTION_PADDING } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES, TYPOGRAPHY } from '../../styles/tokens.js';
import AppText from '../ui/AppText.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import CounterpartLine from './CounterpartLine.js';

/** Shows as many of the last lines of `text` as fit whole in `availableHeight`, and nothing when none does. */
function UserCaption({ text, availableHeight }) {
	const styles = useCallStyles();
	const { fontScale } = useWindowDimensions();
	const scrollViewRef = useRef(null);
	const [textHeight, setTextHeight] = useState(0);
	const lineHeight = TYPOGRAPHY.secondary.lineHeight * Math.min(fontScale, MAX_FONT_SCALES.regular);
	const maxLineCount = Math.floor((availableHeight - 2 * USER_CAPTION_PADDING) / lineHeight);
	const isTruncated = Math.round(textHeight / lineHeight) > maxLineCount;

	function handleContentSizeChange(_width, height) {
		setTextHeight(height);
		scrollViewRef.current?.scrollToEnd();
	}

	if (maxLineCount < 1) {
		return null;
	}
	return (
		<View style={styles.userCaption}>
			{isTruncated && <AppText variant="secondary">…</AppText>}
			<ScrollView
				ref={scrollViewRef}
				nestedScrollEnabled
				showsVerticalScrollIndicator={false}
				onLayout={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
				onContentSizeChange={handleContentSizeChange}
				style={[styles.userCaptionText, { maxHeight: maxLineCount * lineHeight }]}
			>
				<AppText variant="secondary" isEnglish>
					{text}
				</AppText>
			</ScrollView>
		</View>
	);
}

function GoalCard({ scenario }) {
	return (
		<Card>
			<CaptionedText caption="Il tuo obiettivo" style={layouts.textStack}>
				<AppText variant="label">{scenario.userGoal}</AppText>
			</CaptionedText>
			<AppText variant="secondary" color="textMuted">
				Dopo il saluto, la call la guidi tu. Per il debrief servono almeno 2 minuti.
			</AppText>
		</Card>
	);
}

/**
 * The counterpart's line and what was heard from the user, in the order in which they were said. The user's line
 * gets only the height that the counterpart's leaves.
 */
export default function CallCaptions({ scenario, callSession, snapshot, isCaptioned }) {
	const styles = useCallStyles();
	const { caption, userText, hasUserSpoken, isCaptionAfterUserText, hint } = snapshot;
	const scrollViewRef = useRef(null);
	const [viewportHeight, setViewportHeight] = useState(useWindowDimensions().height);
	const [lineCardHeight, setLineCardHeight] = useState(0);
	const isCompactLayout = useIsCompactLayout();
	// Where there is room, the goal stays below the greeting until the user's first words.
	const isGoalShown =
		caption === null || (isCaptioned && !hasUserSpoken && hint === null && !isCompactLayout);
	const userCaption = isCaptioned && userText !== '' && (
		<UserCaption text={userText} availableHeight={viewportHeight - lineCardHeight - CAPTION_GAP} />
	);

	const scrollToTop = useCallback(() => scrollViewRef.current.scrollTo({ y: 0, animated: false }), []);

	return (
		<ScrollView
			ref={scrollViewRef}
			alwaysBounceVertical={false}
			persistentScrollbar
			onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
			style={layouts.fill}
			contentContainerStyle={styles.captions}
		>
			{isCaptionAfterUserText && userCaption}
			{caption !== null && (
				<CounterpartLine
					scenario={scenario}
					callSession={callSession}
					snapshot={snapshot}
					isCaptioned={isCaptioned}
					onTextChange={scrollToTop}
					onLayout={(event) => setLineCardHeight(event.nativeEvent.layout.height)}
				/>
			)}
			{!isCaptionAfterUserText && userCaption}
			{isGoalShown && <GoalCard scenario={scenario} />}
		</ScrollView>
	);
}
