import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { computeSha256 } from '../sha256.js';

const CHAIN_LENGTH = 3;
const MAX_CLOCK_SKEW_MS = 60_000;
// Apple's root also anchors certificates issued to third parties. These extensions identify the App Store's own.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_CA_OID = '1.2.840.113635.100.6.2.1';

/**
 * Returns why `certificates` (X509Certificate objects, leaf first) were not a valid App Store signing chain
 * at `signedTimeMs`, or null when they were.
 */
export function findChainError(certificates, { rootKeyFingerprint, signedTimeMs }) {
	if (certificates.length !== CHAIN_LENGTH) {
		return `Chain has ${certificates.length} certificates, expected ${CHAIN_LENGTH}`;
	}
	const [leaf, intermediate, root] = certificates;
	if (getKeyFingerprint(root) !== rootKeyFingerprint) {
		return 'Root certificate does not match rootKeyFingerprint';
	}
	if (!isIssuedBy(intermediate, root)) {
		return 'Intermediate certificate was not issued by the root';
	}
	if (!intermediate.ca) {
		return 'Intermediate certificate is not a certificate authority';
	}
	if (!isIssuedBy(leaf, intermediate)) {
		return 'Leaf certificate was not issued by the intermediate';
	}
	if (!hasExtension(intermediate, DEVELOPER_RELATIONS_CA_OID)) {
		return `Intermediate certificate lacks extension ${DEVELOPER_RELATIONS_CA_OID}`;
	}
	if (!hasExtension(leaf, RECEIPT_SIGNING_OID)) {
		return `Leaf certificate lacks extension ${RECEIPT_SIGNING_OID}`;
	}
	if (!certificates.every((certificate) => isValidAt(certificate, signedTimeMs))) {
		return `A certificate was not valid at signedTimeMs ${signedTimeMs}`;
	}
	return null;
}

// Pinning the key rather than the certificate accepts a root that is reissued with the same key.
function getKeyFingerprint(certificate) {
	const publicKeyDer = certificate.publicKey.export({ type: 'spki', format: 'der' });
	return computeSha256(publicKeyDer);
}

function isIssuedBy(certificate, issuer) {
	return certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate, oid) {
	const { extensions = [] } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
	return extensions.some((extension) => extension.extnID === oid);
}

function isValidAt(certificate, timeMs) {
	return (
		timeMs >= Date.parse(certificate.validFrom) - MAX_CLOCK_SKEW_MS &&
		timeMs <= Date.parse(certificate.validTo) + MAX_CLOCK_SKEW_MS
	);
}
