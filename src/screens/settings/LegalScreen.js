import { View } from 'react-native';
import { buildPrivacyNotice } from '../../../constants/legal/privacyNotice.js';
import { buildTermsOfUse } from '../../../constants/legal/termsOfUse.js';
import AppButton from '../../components/ui/AppButton.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import IconBadge from '../../components/ui/IconBadge.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { useServices } from '../../context/ServicesContext.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { layouts } from '../../styles/layouts.js';
import { formatList } from '../../utils/formatText.js';

const DOCUMENT_BUILDERS = { terms: buildTermsOfUse, privacy: buildPrivacyNotice };

function LegalSection({ icon, title, paragraphs }) {
	return (
		<Card>
			<View style={layouts.row}>
				<IconBadge icon={icon} size={32} />
				<AppText role="heading" variant="label" style={layouts.fill}>
					{title}
				</AppText>
			</View>
			{paragraphs.map((paragraph) => (
				<AppText key={paragraph} selectable color="textMuted">
					{paragraph}
				</AppText>
			))}
		</Card>
	);
}

export default function LegalScreen({ route }) {
	const { config } = useServices();
	const openUrl = useOpenUrl();
	const buildDocument = DOCUMENT_BUILDERS[route.params.documentName];
	const { title, summary, url, sections } = buildDocument({
		...config,
		providerList: formatList(config.aiProviderNames),
	});

	return (
		<ScrollScreen
			header={<TopBar />}
			footer={
				<AppButton
					label="Leggi la versione completa"
					icon="open-outline"
					variant="secondary"
					onPress={() => openUrl(url)}
				/>
			}
		>
			<ScreenTitle title={title} subtitle={summary} />
			{sections.map((section) => (
				<LegalSection key={section.title} {...section} />
			))}
		</ScrollScreen>
	);
}
