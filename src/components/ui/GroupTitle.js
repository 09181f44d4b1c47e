import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import AppText from './AppText.js';

/** The muted heading above a ListGroup. */
export default function GroupTitle({ title, style }) {
	return (
		<AppText role="heading" variant="secondaryStrong" color="textMuted" style={[styles.title, style]}>
			{title}
		</AppText>
	);
}

const styles = StyleSheet.create({
	title: { paddingTop: SPACING.xs },
});
