import { View } from 'react-native';
import { useProfile } from '../../hooks/useProfile.js';
import { layouts } from '../../styles/layouts.js';
import AppText from '../ui/AppText.js';
import IconBadge from '../ui/IconBadge.js';
import MarkedText from '../ui/MarkedText.js';

function BenefitRow({ children, ...badgeProps }) {
	return (
		<View style={layouts.row}>
			<IconBadge {...badgeProps} />
			<View style={layouts.fill}>{children}</View>
		</View>
	);
}

export default function BenefitList({ iconSize }) {
	const { profile } = useProfile();

	return (
		<View style={layouts.tightStack}>
			<BenefitRow icon="call" tone="accent" size={iconSize}>
				{profile ? (
					<AppText variant="secondary">
						Call a voce sul tuo settore: <AppText variant="secondaryStrong">{profile.industry}</AppText>
					</AppText>
				) : (
					<AppText variant="secondary">Call a voce su misura per il tuo lavoro</AppText>
				)}
			</BenefitRow>
			<BenefitRow icon="sparkles" tone="violet" size={iconSize}>
				<AppText variant="secondary" aria-label="Ogni errore corretto: «depends on» invece di «depends of»">
					Ogni errore corretto: «depends&nbsp;<MarkedText mark="removed">of</MarkedText>&nbsp;
					<MarkedText mark="added">on</MarkedText>»
				</AppText>
			</BenefitRow>
			<BenefitRow icon="repeat" tone="success" size={iconSize}>
				<AppText variant="secondary">Ripassi finché la frase ti viene da sola</AppText>
			</BenefitRow>
		</View>
	);
}
