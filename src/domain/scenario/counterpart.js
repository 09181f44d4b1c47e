export function getCounterpartFirstName(scenario) {
	return scenario.counterpartName.split(' ')[0];
}
