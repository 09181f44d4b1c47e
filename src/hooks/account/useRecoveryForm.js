import { useState } from 'react';
import { useAccountSession } from '../../context/AccountSessionContext.js';
import { parseRecoveryCode } from '../../domain/account/recoveryCode.js';
import { useAsyncAction } from '../useAsyncAction.js';

/** Signs in with a typed recovery code. When the phone holds another account's data, it asks first. */
export function useRecoveryForm() {
	const { account, findAccount, readAccountKey, recoverAccount } = useAccountSession();
	const [codeText, setCodeText] = useState('');
	const [fieldErrorCode, setFieldErrorCode] = useState(null);
	const [isConfirming, setIsConfirming] = useState(false);
	const request = useAsyncAction((sendRequest) => sendRequest());
	const { accountKey, errorCode } = parseRecoveryCode(codeText);

	async function submitCode() {
		if (errorCode) {
			setFieldErrorCode(errorCode);
			return;
		}
		const storedKey = await readAccountKey();
		const isAccountEmpty = account !== null && !account.recordStore.hasUserRecords();
		if (storedKey !== null && storedKey !== accountKey && !isAccountEmpty) {
			await findAccount(accountKey);
			setIsConfirming(true);
		} else if (account && storedKey === accountKey) {
			setFieldErrorCode('already-signed-in');
		} else {
			await recoverAccount(accountKey);
		}
	}

	return {
		codeText,
		fieldErrorCode,
		requestError: request.error,
		isPending: request.isPending,
		isConfirming,
		changeCodeText(text) {
			setCodeText(text);
			setFieldErrorCode(null);
		},
		submitCode: () => request.runAction(submitCode),
		confirmReplacement() {
			setIsConfirming(false);
			request.runAction(() => recoverAccount(accountKey));
		},
		cancelReplacement: () => setIsConfirming(false),
	};
}
