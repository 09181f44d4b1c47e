import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { SPACING } from '../../styles/tokens.js';
import { formatList } from '../../utils/formatText.js';
import AppText from '../ui/AppText.js';
import IconBadge from '../ui/IconBadge.js';
import ListRow from '../ui/ListRow.js';
import Waveform from '../ui/Waveform.js';

export default function ConsentNotice() {
	const { config } = useServices();
	const isCompactLayout = useIsCompactLayout();

	return (
		<>
			{!isCompactLayout && <Waveform height={88} barWidth={8} style={styles.waveform} />}
			<AppText role="heading" variant="title">
				Qui ci si allena a voce
			</AppText>
			<View>
				<ListRow
					leading={<IconBadge icon="mic" />}
					title="Solo quando tocca a te"
					description="Il microfono si accende durante le tue risposte."
				/>
				<ListRow
					leading={<IconBadge icon="sparkles" tone="violet" />}
					title="Parli con un’AI"
					description={`Voce, trascrizioni, profilo e i testi che scrivi sono inviati ai servizi AI che ti rispondono e ti correggono: ${formatList(config.aiProviderNames)}.`}
				/>
				<ListRow
					leading={<IconBadge icon="lock-closed" tone="success" />}
					title="Niente nome, niente e-mail"
					description="Sui nostri server non conserviamo l’audio."
				/>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	waveform: { marginVertical: SPACING.lg },
});
