import { ActivityIndicator } from 'react-native';
import { useHasLargeText, useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { useAccountStyles } from '../../styles/screens/account.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ErrorBanner from '../ui/ErrorBanner.js';

/** `recoveryCode` is the result of useRecoveryCode. */
export default function RecoveryCodeCard({ recoveryCode }) {
	const styles = useAccountStyles();
	const textVariant = useIsCompactLayout() ? 'bodyStrong' : 'heading';
	const groupWidth = useHasLargeText() ? '50%' : '33.3%';
	const { code, loadError, reloadCode, shareError } = recoveryCode;

	if (loadError) {
		return (
			<ErrorBanner message="Non riusciamo a leggere il codice. Tocca per riprovare." onPress={reloadCode} />
		);
	}
	if (code === null) {
		return (
			<Card>
				<ActivityIndicator />
			</Card>
		);
	}
	const groups = code.split('-');
	const spelledCode = groups.map((group) => [...group].join(' ')).join(', ');

	return (
		<>
			<Card accessible aria-label={`Il tuo codice: ${spelledCode}`} style={styles.codeCard}>
				{groups.map((group, index) => (
					<AppText
						key={index}
						variant={textVariant}
						align="center"
						numberOfLines={1}
						adjustsFontSizeToFit
						style={[styles.codeGroup, { width: groupWidth }]}
					>
						{group}
					</AppText>
				))}
			</Card>
			{shareError && (
				<ErrorBanner message="Condivisione non riuscita. Riprova, oppure trascrivi il codice." />
			)}
		</>
	);
}
