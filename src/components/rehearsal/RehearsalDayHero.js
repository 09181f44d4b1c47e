import { View } from 'react-native';
import { listCalls, listRehearsals } from '../../domain/records/selectors.js';
import { getAttempts } from '../../domain/scenario/rehearsal.js';
import { useRehearsalLinks } from '../../hooks/scenario/useRehearsalLinks.js';
import { useRecords } from '../../hooks/useRecords.js';
import { GRADIENTS } from '../../styles/palettes.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';
import { describeAttempts, getRehearsalTitle } from '../../utils/rehearsalMessages.js';
import StartCallButton from '../scenario/StartCallButton.js';
import AppButton from '../ui/AppButton.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import EqualColumns from '../ui/EqualColumns.js';
import HeroCard from '../ui/HeroCard.js';
import ScalePressable from '../ui/ScalePressable.js';

function DayCardActions({ rehearsal }) {
	const styles = useScenarioStyles();
	const { openPage, openNotes, openWarmUp } = useRehearsalLinks(rehearsal);

	if (rehearsal.scenario === null) {
		return <AppButton label="Preparati" variant="inverse" onPress={openPage} />;
	}
	return (
		<View>
			<EqualColumns minWidth={110}>
				<AppButton label="Riscaldati" variant="inverse" onPress={openWarmUp} />
				<AppButton label="Scheda" onPress={openNotes} style={styles.translucentButton} />
			</EqualColumns>
			<ScalePressable onPress={openPage} style={styles.heroLink}>
				<AppText variant="secondaryStrong" color="onFill">
					Le tue simulazioni
				</AppText>
				<AppIcon name="chevron-forward" size={16} color="onFill" />
			</ScalePressable>
		</View>
	);
}

/** Leads Home with the real calls of `today`. On any other day it renders `children`, the usual first card. */
export default function RehearsalDayHero({ today, children }) {
	const callRecords = useRecords(listCalls);
	const rehearsals = useRecords(listRehearsals).filter(({ date }) => date === today);

	if (rehearsals.length === 0) {
		return children;
	}
	return (
		<>
			{rehearsals.map((rehearsal) => (
				<HeroCard
					key={rehearsal.id}
					caption="La call vera è oggi"
					title={getRehearsalTitle(rehearsal)}
					description={describeAttempts(getAttempts(rehearsal, callRecords))}
					gradient={GRADIENTS.violet}
					portraitName={rehearsal.scenario?.counterpartName}
				>
					<DayCardActions rehearsal={rehearsal} />
				</HeroCard>
			))}
			<StartCallButton variant="secondary" />
		</>
	);
}
