import { getAccent } from '../../../constants/accents.js';
import Card from '../ui/Card.js';
import IconBadge from '../ui/IconBadge.js';
import OptionRow from '../ui/OptionRow.js';
import SkeletonCard from '../ui/SkeletonCard.js';
import StatusMessage from '../ui/StatusMessage.js';
import Tag from '../ui/Tag.js';

const QUALITY_TAGS = {
	premium: <Tag label="Premium" tone="success" />,
	enhanced: <Tag label="Avanzata" tone="violet" />,
};

export default function VoiceList({ voices, selectedVoiceId, playingVoiceId, onSelect }) {
	if (voices === null) {
		return <SkeletonCard />;
	}
	if (voices.length === 0) {
		return (
			<Card>
				<StatusMessage
					icon="volume-mute"
					iconSize={64}
					tone="warning"
					title="Nessuna voce inglese"
					description="Scaricane una dalle impostazioni del telefono: al tuo ritorno la trovi qui."
				/>
			</Card>
		);
	}
	return voices.map((voice) => (
		<OptionRow
			key={voice.id}
			leading={
				<IconBadge
					icon={voice.id === playingVoiceId ? 'volume-high' : 'play'}
					isFilled={voice.id === selectedVoiceId}
				/>
			}
			title={voice.name}
			titleTag={QUALITY_TAGS[voice.quality]}
			description={getAccent(voice.language).countryLabel}
			isSelected={voice.id === selectedVoiceId}
			onPress={() => onSelect(voice.id)}
		/>
	));
}
