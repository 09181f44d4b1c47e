import { useState } from 'react';
import { CALL_TYPE_IDS } from '../../../constants/callTypes.js';
import CallTypeTile from '../../components/scenario/CallTypeTile.js';
import AppButton from '../../components/ui/AppButton.js';
import EqualColumns from '../../components/ui/EqualColumns.js';
import IconBadge from '../../components/ui/IconBadge.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListRow from '../../components/ui/ListRow.js';
import OfflineBanner from '../../components/ui/OfflineBanner.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { getDifficulty } from '../../domain/debrief/difficulty.js';
import { listCalls, listDifficulties } from '../../domain/records/selectors.js';
import { getSuggestedCallType } from '../../domain/scenario/suggestedCallType.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';

export default function ScenarioPickerScreen({ navigation }) {
	const { profile } = useProfile();
	const calls = useRecords(listCalls);
	const difficulties = useRecords(listDifficulties);
	const isOnline = useIsOnline();
	const [selectedType, setSelectedType] = useState(() => getSuggestedCallType(profile.focusTypes, calls));

	const generateButton = (
		<AppButton
			label="Genera per me"
			icon="sparkles"
			isDisabled={!isOnline}
			onPress={() => navigation.navigate('ScenarioBrief', { callType: selectedType })}
		/>
	);

	return (
		<ScrollScreen header={<TopBar />} footer={generateButton}>
			<ScreenTitle title="Che call vuoi fare?" />
			<OfflineBanner />
			<EqualColumns role="radiogroup">
				{CALL_TYPE_IDS.map((callType) => (
					<CallTypeTile
						key={callType}
						callType={callType}
						level={getDifficulty({ difficulties, callType, profile }).level}
						isSelected={callType === selectedType}
						onPress={() => setSelectedType(callType)}
					/>
				))}
			</EqualColumns>
			<ListGroup>
				<ListRow
					leading={<IconBadge icon="calendar" tone="danger" />}
					title="Hai una call vera in arrivo?"
					description="Descrivila e provala prima"
					onPress={() => navigation.navigate('RehearsalForm', { callType: selectedType })}
				/>
			</ListGroup>
		</ScrollScreen>
	);
}
