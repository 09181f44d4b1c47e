import { formatRecoveryCode } from '../../src/domain/account/recoveryCode.js';
import { ACCOUNT_KEY_NAME } from '../../src/services/account/authenticator.js';
import { fillField, pressText } from './interactions.js';
import { buildCall, buildCallDetail, buildMistake, buildRepairCard } from './recordBuilders.js';

/** One debriefed call and one due repair. */
export const PRACTICE_RECORDS = {
	calls: [buildCall()],
	callDetails: [buildCallDetail()],
	mistakes: [buildMistake()],
	repairCards: [buildRepairCard()],
};

export async function readRecoveryCode({ secureStorage }) {
	return formatRecoveryCode(await secureStorage.getItemAsync(ACCOUNT_KEY_NAME));
}

export async function submitRecoveryCode(code) {
	fillField('Codice di recupero', code);
	await pressText('Recupera i dati');
}

export async function openSettingsItem(title) {
	await pressText('Impostazioni');
	await pressText(title);
}

export async function deleteAllData() {
	await openSettingsItem('Elimina tutti i dati');
	await pressText('Elimina per sempre');
}
