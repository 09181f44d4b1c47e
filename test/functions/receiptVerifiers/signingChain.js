import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { createHash, KeyObject, sign, webcrypto } from 'node:crypto';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(0x05, 0x00);
const ROOT_DEFAULTS = { subject: 'CN=Test Root', isCa: true, oids: [] };
const INTERMEDIATE_DEFAULTS = { subject: 'CN=Test CA', isCa: true, oids: ['1.2.840.113635.100.6.2.1'] };
const LEAF_DEFAULTS = { subject: 'CN=Test Signer', isCa: false, oids: ['1.2.840.113635.100.6.11.1'] };

/** Generates a chain with the App Store's structure. `leaf` and `intermediate` override certificate fields. */
export async function createSigningChain({ leaf: leafFields, intermediate: intermediateFields } = {}) {
	const root = await issueCertificate(ROOT_DEFAULTS);
	const intermediate = await issueCertificate({ ...INTERMEDIATE_DEFAULTS, ...intermediateFields }, root);
	const leaf = await issueCertificate({ ...LEAF_DEFAULTS, ...leafFields }, intermediate);
	const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

	return {
		x5c,
		rootKeyFingerprint: createHash('sha256')
			.update(Buffer.from(root.certificate.publicKey.rawData))
			.digest('hex'),
		signPayload(payload, headerFields) {
			const signingInput = [{ alg: 'ES256', x5c, ...headerFields }, payload].map(encodeSegment).join('.');
			const key = { key: KeyObject.from(leaf.privateKey), dsaEncoding: 'ieee-p1363' };
			return `${signingInput}.${sign('sha256', Buffer.from(signingInput), key).toString('base64url')}`;
		},
	};
}

export function encodeSegment(value) {
	return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeSegment(segment) {
	return JSON.parse(Buffer.from(segment, 'base64url'));
}

async function issueCertificate({ subject, isCa, oids, ...fields }, issuer) {
	const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
	const parameters = {
		subject,
		issuer: issuer?.certificate.subject ?? subject,
		notBefore: new Date('2026-01-01T00:00:00Z'),
		notAfter: new Date('2028-01-01T00:00:00Z'),
		extensions: [
			new BasicConstraintsExtension(isCa),
			...oids.map((oid) => new Extension(oid, false, DER_NULL)),
		],
		publicKey,
		signingKey: issuer?.privateKey ?? privateKey,
		signingAlgorithm: ALGORITHM,
		...fields,
	};
	return { certificate: await X509CertificateGenerator.create(parameters, webcrypto), privateKey };
}
