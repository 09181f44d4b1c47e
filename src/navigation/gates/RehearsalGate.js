import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getRehearsal } from '../../domain/records/selectors.js';
import { useRecords } from '../../hooks/useRecords.js';

/** Returns to the tabs when the rehearsal `rehearsalId` is deleted, on this phone or through the backup. */
export default function RehearsalGate({ rehearsalId, children }) {
	const navigation = useNavigation();
	const isDeleted = useRecords(getRehearsal, rehearsalId) === null;

	useEffect(() => {
		if (isDeleted) {
			navigation.popTo('Tabs');
		}
	}, [isDeleted, navigation]);

	return isDeleted ? null : children;
}
