export function hasLimit({ kind }) {
	return kind === 'max' || kind === 'min';
}

export function isWithinLimit({ kind, limit }, value) {
	return kind === 'max' ? value <= limit : value >= limit;
}

/** Returns the model's `term` with null in the fields that its kind does not use, or null when it is unusable. */
export function normalizeTerm(term) {
	if (!hasLimit(term)) {
		return term.detailIt === null ? null : { ...term, target: null, limit: null, unit: null };
	}
	const hasFigures = term.target !== null && term.limit !== null && term.unit !== null;
	return hasFigures && isWithinLimit(term, term.target) ? { ...term, detailIt: null } : null;
}

/** The model's `report` only states what was agreed. Whether that respects the limit of `term` is decided here. */
export function judgeTerm(term, report) {
	if (!report || report.state === 'notDiscussed') {
		return { status: 'notDiscussed', agreedValue: null, noteIt: null };
	}
	const { state, agreedValue, noteIt } = report;
	if (!hasLimit(term)) {
		return { status: state === 'settled' ? 'met' : 'missed', agreedValue: null, noteIt };
	}
	if (state === 'open' || agreedValue === null) {
		return { status: 'missed', agreedValue: null, noteIt };
	}
	return { status: isWithinLimit(term, agreedValue) ? 'met' : 'outsideLimit', agreedValue, noteIt };
}
