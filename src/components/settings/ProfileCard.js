import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

export default function ProfileCard({ profile, onPress }) {
	return (
		<ListGroup>
			{profile ? (
				<ListRow
					leading={<IconBadge text={profile.level} isFilled />}
					title={profile.role}
					description={`${profile.industry} · ${profile.dailyGoalMin} minuti al giorno`}
					onPress={onPress}
				/>
			) : (
				<ListRow
					leading={<IconBadge icon="person" isFilled />}
					title="Crea il tuo profilo"
					description="Settore, ruolo e livello di inglese"
					onPress={onPress}
				/>
			)}
		</ListGroup>
	);
}
