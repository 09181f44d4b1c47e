import { useNavigation } from '@react-navigation/native';
import { listWarmUpPhrases } from '../../domain/scenario/rehearsalNotes.js';

/** Opens the screens of a rehearsal. The notes and the warm-up need its `scenario`. */
export function useRehearsalLinks({ id: rehearsalId, scenario }) {
	const navigation = useNavigation();

	return {
		openPage: () => navigation.navigate('Rehearsal', { rehearsalId }),
		openNotes: () => navigation.navigate('RehearsalNotes', { rehearsalId }),
		openWarmUp: () =>
			navigation.navigate('RepairSession', {
				title: 'Riscaldamento',
				phrases: listWarmUpPhrases(scenario),
				counterpartName: scenario.counterpartName,
			}),
	};
}
