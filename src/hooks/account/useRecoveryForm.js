import { useState } from 'react';
import { useSession } from '../../context/SessionContext.js';
import { parseRecoveryCode } from '../../domain/account/recoveryCode.js';
import { useAsyncAction } from '../useAsyncAction.js';

/** Signs in with a typed recovery code. When the phone holds another account, it asks for confirmation first. */
export function useRecoveryForm() {
	const { account, findAccount, readAccountKey, recoverAccount } = useSession();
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
		if (storedKey !== null && storedKey !== accountKey) {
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
