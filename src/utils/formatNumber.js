import { SECOND_MS } from '../domain/time/units.js';

const DECIMAL_FORMAT = new Intl.NumberFormat('it-IT', { minimumFractionDigits: 1, maximumFractionDigits: 1 });
const COMPACT_FORMAT = new Intl.NumberFormat('it-IT', { maximumFractionDigits: 1 });

/** 2 -> "2,0" */
export function formatDecimal(value) {
	return DECIMAL_FORMAT.format(value);
}

/** 2 -> "2", 6.5 -> "6,5" */
export function formatNumber(value) {
	return COMPACT_FORMAT.format(value);
}

/** (1, 'giorno', 'giorni') -> "1 giorno" */
export function formatCount(count, singular, plural) {
	return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** 1900 -> "1,9 s", with a no-break space */
export function formatSeconds(durationMs) {
	return `${formatDecimal(durationMs / SECOND_MS)}\u00A0s`;
}

/** 72000 -> "01:12" */
export function formatTimer(durationMs) {
	const totalSeconds = Math.floor(durationMs / SECOND_MS);
	return [Math.floor(totalSeconds / 60), totalSeconds % 60]
		.map((part) => String(part).padStart(2, '0'))
		.join(':');
}
