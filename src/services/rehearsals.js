import { REHEARSALS } from '../domain/records/collections.js';
import { getRehearsal } from '../domain/records/selectors.js';
import { getFollowUp } from '../domain/scenario/rehearsal.js';
import { setPhraseSaved } from './repairs.js';

export function saveRehearsal({ recordStore, rehearsal }) {
	return recordStore.saveRecord(REHEARSALS, rehearsal);
}

export function deleteRehearsal({ recordStore, rehearsalId }) {
	return recordStore.deleteRecord(REHEARSALS, rehearsalId);
}

export function saveFollowUp({ recordStore, rehearsalId, changedFields }) {
	const rehearsal = getRehearsal(recordStore, rehearsalId);
	const followUp = { ...getFollowUp(rehearsal), ...changedFields };
	return saveRehearsal({ recordStore, rehearsal: { ...rehearsal, followUp } });
}

/** Makes a repair card of `phrase`, which is `{ native, intentIt }`, and lists it first in the follow-up. */
export async function saveFollowUpPhrase({ recordStore, clock, random, rehearsalId, phrase }) {
	await setPhraseSaved({ recordStore, clock, random, phrase, isSaved: true });
	const { phrases } = getFollowUp(getRehearsal(recordStore, rehearsalId));
	const otherPhrases = phrases.filter(({ native }) => native !== phrase.native);
	await saveFollowUp({ recordStore, rehearsalId, changedFields: { phrases: [phrase, ...otherPhrases] } });
}
