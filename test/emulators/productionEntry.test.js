import { deleteApp, getApp } from 'firebase-admin/app';
import * as productionFunctions from '../../functions/index.js';
import { CALLABLES } from '../../functions/src/callables.js';
import { buildSandboxReceipt } from '../functions/support/requestBuilders.js';
import { createUser } from './support/emulatorClient.js';

const APP_STORE_ENV = {
	APP_STORE_BUNDLE_ID: 'com.example.sciolto',
	APP_STORE_ISSUER_ID: 'issuer-id',
	APP_STORE_KEY_ID: 'key-id',
	APP_STORE_PRIVATE_KEY: 'private-key',
	MONTHLY_PRODUCT_ID: 'monthly',
	ANNUAL_PRODUCT_ID: 'annual',
};

async function verifyReceipt(receipt) {
	const { uid } = await createUser();
	return productionFunctions.verifyEntitlement.run({ data: { receipt }, auth: { uid } });
}

afterAll(() => deleteApp(getApp()));

describe('the production entry', () => {
	it('exports every callable', () => {
		expect(Object.keys(productionFunctions).sort()).toEqual(Object.keys(CALLABLES).sort());
	});

	it('asks for no more instances than a new project may have', () => {
		const instanceLimits = Object.values(productionFunctions).map(
			({ __endpoint: { maxInstances } }) => maxInstances.options?.default ?? maxInstances
		);

		expect(Math.max(...instanceLimits)).toBe(10);
	});

	it('rejects a receipt of the fake store', async () => {
		await expect(verifyReceipt(buildSandboxReceipt())).rejects.toMatchObject({
			code: 'invalid-argument',
			details: { field: 'receipt.store' },
		});
	});

	it('grants nothing for a fake token that claims to be from the App Store', async () => {
		Object.assign(process.env, APP_STORE_ENV);

		const entitlement = await verifyReceipt({ ...buildSandboxReceipt(), store: 'appStore' });

		expect(entitlement).toMatchObject({ active: false, plan: 'none' });
	});
});
