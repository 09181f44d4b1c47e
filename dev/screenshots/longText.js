// The "small" variant checks the layouts with text near its length limits.

export const LONG_SCENARIO_FIELDS = {
	title: 'Rinnovo pluriennale con Featherstonehaugh Industries',
	counterpartName: 'Kennedy Featherstonehaugh-Cholmondeley',
	counterpartRole: 'Senior Vice President of Global Procurement',
	company: 'Featherstonehaugh Industries International',
};

/** With `app.hasLongText`, generated scenarios get LONG_SCENARIO_FIELDS. */
export async function lengthenScenarios(app) {
	if (!app.hasLongText) {
		return;
	}
	await app.page.evaluate((fields) => {
		const { api } = globalThis.devControls.services;
		const { generateScenario } = api;
		api.generateScenario = async (request) => ({ ...(await generateScenario(request)), ...fields });
	}, LONG_SCENARIO_FIELDS);
}
