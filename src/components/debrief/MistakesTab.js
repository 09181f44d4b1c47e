import { useNavigation } from '@react-navigation/native';
import { hasEnoughWords } from '../../domain/debrief/score.js';
import AppButton from '../ui/AppButton.js';
import Card from '../ui/Card.js';
import StatusMessage from '../ui/StatusMessage.js';
import MistakeCard from './MistakeCard.js';
import PracticePhraseList from './PracticePhraseList.js';

const NO_MISTAKES_MESSAGE = {
	icon: 'checkmark-done',
	tone: 'success',
	title: 'Nessun errore',
	description: 'Il tuo inglese ha retto. In Strategia vedi come hai condotto la call.',
};
const FEW_WORDS_MESSAGE = {
	icon: 'chatbubble-ellipses',
	title: 'Poco da correggere',
	description: 'Rifai la call e parla di più. Se ti blocchi, tocca Spunto.',
};

export default function MistakesTab({ call, detail, mistakes }) {
	const navigation = useNavigation();
	const mistakeIds = mistakes.map((mistake) => mistake.id);

	return (
		<>
			{mistakes.map((mistake) => (
				<MistakeCard key={mistake.id} mistake={mistake} />
			))}
			{mistakes.length > 0 ? (
				<AppButton
					label={mistakes.length === 1 ? 'Allena subito questa frase' : 'Allena subito queste frasi'}
					icon="mic"
					variant="secondary"
					onPress={() => navigation.navigate('RepairSession', { mistakeIds })}
				/>
			) : (
				<Card>
					<StatusMessage
						iconSize={56}
						{...(hasEnoughWords(call.metrics) ? NO_MISTAKES_MESSAGE : FEW_WORDS_MESSAGE)}
					/>
				</Card>
			)}
			<PracticePhraseList detail={detail} />
		</>
	);
}
