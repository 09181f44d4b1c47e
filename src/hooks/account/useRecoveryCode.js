import { useAccountSession } from '../../context/AccountSessionContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { formatRecoveryCode } from '../../domain/account/recoveryCode.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useAsyncValue } from '../useAsyncValue.js';

function buildSharedText(code) {
	return `Codice di recupero di Sciolto\n\n${code}\n\nSu un nuovo telefono apri Sciolto e tocca «Ho già un account». Non darlo a nessuno.`;
}

/** The code of the account on this phone. `code` is null until it has loaded. */
export function useRecoveryCode() {
	const { sharing } = useServices();
	const { readAccountKey } = useAccountSession();
	const storedCode = useAsyncValue(async () => formatRecoveryCode(await readAccountKey()));
	const share = useAsyncAction(() => sharing.shareText(buildSharedText(storedCode.value)));

	return {
		code: storedCode.value,
		loadError: storedCode.error,
		reloadCode: storedCode.reloadValue,
		shareCode: share.runAction,
		shareError: share.error,
	};
}
