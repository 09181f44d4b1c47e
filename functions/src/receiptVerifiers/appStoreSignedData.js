import { compactVerify, decodeJwt } from 'jose';
import { X509Certificate } from 'node:crypto';
import { findChainError } from './appStoreCertificateChain.js';

export class InvalidSignedDataError extends Error {
	name = 'InvalidSignedDataError';
}

/** Returns the payload of a JWS that the App Store signed, or throws InvalidSignedDataError. Does no I/O. */
export async function verifySignedData(jws, rootKeyFingerprint) {
	try {
		const payload = decodeJwt(jws);
		const chainOptions = { rootKeyFingerprint, signedTimeMs: payload.signedDate };
		await compactVerify(jws, (header) => getSigningKey(header, chainOptions), { algorithms: ['ES256'] });
		return payload;
	} catch (error) {
		throw new InvalidSignedDataError(error.message, { cause: error });
	}
}

function getSigningKey({ x5c = [] }, chainOptions) {
	const certificates = x5c.map((base64Der) => new X509Certificate(Buffer.from(String(base64Der), 'base64')));
	const chainError = findChainError(certificates, chainOptions);
	if (chainError) {
		throw new Error(chainError);
	}
	return certificates[0].publicKey;
}
