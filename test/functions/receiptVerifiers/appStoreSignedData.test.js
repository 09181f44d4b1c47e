import {
	InvalidSignedDataError,
	verifySignedData,
} from '../../../functions/src/receiptVerifiers/appStoreSignedData.js';
import { createSigningChain, encodeSegment } from './signingChain.js';

const PAYLOAD = { productId: 'sciolto_monthly', signedDate: Date.parse('2027-03-10T09:00:00Z') };

describe('verifySignedData', () => {
	let chain;
	let untrustedChain;

	beforeAll(async () => {
		chain = await createSigningChain();
		untrustedChain = await createSigningChain();
	});

	function verifyJws(jws) {
		return verifySignedData(jws, chain.rootKeyFingerprint);
	}

	it('returns a payload signed under the pinned root', async () => {
		await expect(verifyJws(chain.signPayload(PAYLOAD))).resolves.toEqual(PAYLOAD);
	});

	it('rejects a chain under another root', async () => {
		await expect(verifyJws(untrustedChain.signPayload(PAYLOAD))).rejects.toThrow('rootKeyFingerprint');
	});

	it('rejects an intermediate that the pinned root did not sign', async () => {
		const jws = untrustedChain.signPayload(PAYLOAD, { x5c: untrustedChain.x5c.with(2, chain.x5c[2]) });

		await expect(verifyJws(jws)).rejects.toThrow('not issued by the root');
	});

	it('rejects a leaf that the intermediate did not sign', async () => {
		const jws = untrustedChain.signPayload(PAYLOAD, { x5c: chain.x5c.with(0, untrustedChain.x5c[0]) });

		await expect(verifyJws(jws)).rejects.toThrow('not issued by the intermediate');
	});

	it.each([
		['Leaf certificate lacks extension', { leaf: { oids: [] } }],
		['Leaf certificate was not issued by the intermediate', { leaf: { issuer: 'CN=Other CA' } }],
		['Intermediate certificate lacks extension', { intermediate: { oids: [] } }],
		['Intermediate certificate is not a certificate authority', { intermediate: { isCa: false } }],
		['A certificate was not valid', { intermediate: { notAfter: new Date('2027-01-01T00:00:00Z') } }],
	])('rejects a defective chain with "%s"', async (expectedMessage, overrides) => {
		const defectiveChain = await createSigningChain(overrides);

		const result = verifySignedData(defectiveChain.signPayload(PAYLOAD), defectiveChain.rootKeyFingerprint);

		await expect(result).rejects.toThrow(expectedMessage);
	});

	it.each([0, 2, 4])('rejects a chain of %i certificates', async (certificateCount) => {
		const jws = chain.signPayload(PAYLOAD, { x5c: [...chain.x5c, ...chain.x5c].slice(0, certificateCount) });

		await expect(verifyJws(jws)).rejects.toThrow('expected 3');
	});

	it.each(['2025-12-31T23:59:00Z', '2028-01-01T00:01:00Z'])(
		'accepts signedDate %s, 60 s outside the validity period',
		async (signedAt) => {
			const payload = { signedDate: Date.parse(signedAt) };

			await expect(verifyJws(chain.signPayload(payload))).resolves.toEqual(payload);
		}
	);

	it.each(['2025-12-31T23:58:59Z', '2028-01-01T00:01:01Z'])(
		'rejects signedDate %s, 61 s outside the validity period',
		async (signedAt) => {
			const payload = { signedDate: Date.parse(signedAt) };

			await expect(verifyJws(chain.signPayload(payload))).rejects.toThrow('was not valid');
		}
	);

	it('rejects a payload without signedDate', async () => {
		await expect(verifyJws(chain.signPayload({}))).rejects.toThrow('was not valid');
	});

	it('rejects a payload that was modified after signing', async () => {
		const modifiedSegment = encodeSegment({ ...PAYLOAD, productId: 'sciolto_annual' });
		const jws = chain.signPayload(PAYLOAD).split('.').with(1, modifiedSegment).join('.');

		await expect(verifyJws(jws)).rejects.toThrow('signature verification failed');
	});

	it.each(['none', 'HS256'])('rejects algorithm %s', async (alg) => {
		await expect(verifyJws(chain.signPayload(PAYLOAD, { alg }))).rejects.toThrow('not allowed');
	});

	it.each([{ x5c: undefined }, { x5c: 'text' }, { x5c: ['AA', 'AA', 'AA'] }])(
		'rejects the malformed header field x5c: $x5c',
		async (headerFields) => {
			await expect(verifyJws(chain.signPayload(PAYLOAD, headerFields))).rejects.toThrow(
				InvalidSignedDataError
			);
		}
	);
});
