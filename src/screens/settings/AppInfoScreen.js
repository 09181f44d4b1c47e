import { View } from 'react-native';
import SettingsRow from '../../components/settings/SettingsRow.js';
import AppText from '../../components/ui/AppText.js';
import BrandMark from '../../components/ui/BrandMark.js';
import GroupTitle from '../../components/ui/GroupTitle.js';
import IconBadge from '../../components/ui/IconBadge.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListRow from '../../components/ui/ListRow.js';
import Portrait from '../../components/ui/Portrait.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSettingsStyles } from '../../styles/screens/settingsScreens.js';

export default function AppInfoScreen({ navigation }) {
	const styles = useSettingsStyles();
	const { config } = useServices();

	return (
		<ScrollScreen header={<TopBar title="Informazioni" />}>
			<View style={styles.appIdentity}>
				<BrandMark size={80} />
				<AppText variant="title">Sciolto</AppText>
				<AppText selectable variant="secondary" color="textMuted">
					Versione {config.version}
				</AppText>
			</View>
			<GroupTitle title="Il metodo" />
			<ListGroup>
				<ListRow
					leading={<IconBadge icon="flash" tone="warning" />}
					title="Parlare sotto pressione"
					description="Hai pochi secondi per rispondere, come in una call vera."
				/>
				<ListRow
					leading={<IconBadge icon="repeat" />}
					title="Ripetizione dilazionata"
					description="I tuoi errori tornano a intervalli sempre più lunghi."
				/>
				<ListRow
					leading={<IconBadge icon="ear" tone="success" />}
					title="Ascolto variato"
					description="Alleni l’orecchio con voci, accenti e velocità diversi."
				/>
			</ListGroup>
			<GroupTitle title="Note legali" />
			<ListGroup>
				<SettingsRow
					icon="document-text"
					tone="violet"
					title="Termini d’uso"
					onPress={() => navigation.navigate('Legal', { documentName: 'terms' })}
				/>
				<SettingsRow
					icon="shield-checkmark"
					title="Informativa sulla privacy"
					onPress={() => navigation.navigate('Legal', { documentName: 'privacy' })}
				/>
			</ListGroup>
			<GroupTitle title="Riconoscimenti" />
			<ListGroup>
				<ListRow
					leading={<Portrait name="Sam Whitfield" size={44} mood="friendly" />}
					title="Ritratti"
					description="«Notionists» di Zoish, con licenza CC0, composti con DiceBear."
				/>
			</ListGroup>
		</ScrollScreen>
	);
}
