import FeatureList from './FeatureList.js';

const BENEFITS = [
	{
		icon: 'call',
		tone: 'accent',
		title: 'Call su misura',
		description: 'Sul tuo settore e sui tuoi punti deboli',
	},
	{
		icon: 'sparkles',
		tone: 'violet',
		title: 'Un debrief dopo ogni call',
		description: 'Scopri come lo direbbe un madrelingua',
	},
	{
		icon: 'repeat',
		tone: 'success',
		title: 'Ripassi a voce',
		description: 'Gli errori tornano finché non li superi',
	},
];

export default function BenefitList() {
	return <FeatureList items={BENEFITS} />;
}
