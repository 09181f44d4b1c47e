import Papa from 'papaparse';
import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { buildRepairItems } from '../repairs/repairItems.js';
import { getLocalDate } from '../time/localDate.js';

const AI_NOTICE = 'Contiene testo generato da un’AI';

// Without it Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Anki maps the first three columns to a note's front, back and tags.
const CSV_COLUMNS = ['Italiano', 'Inglese', 'Categoria', 'Avevi detto', 'Spiegazione', 'Origine'];
const CSV_OPTIONS = {
	// The comma is the decimal separator in Italy, so spreadsheets there expect a semicolon.
	delimiter: ';',
	newline: '\r\n',
	quotes: true,
	// The default pattern misses a formula that follows a space or contains a line break.
	escapeFormulae: /^\s*[=+\-@]/,
};

/** `entries` is `[[name, json]]`, where each value is already serialized. */
function serializeEntries(entries) {
	return `{${entries.map(([name, json]) => `${JSON.stringify(name)}:${json}`).join(',')}}`;
}

/** `storedData` is `{ formatVersion, recordJsons, unreadableValues }`. */
export function buildDataFile({ storedData: { recordJsons, ...otherData }, now }) {
	const fields = {
		notice: AI_NOTICE,
		containsAiGeneratedText: true,
		exportedAt: now.toISOString(),
		...otherData,
	};
	const fieldEntries = Object.entries(fields).map(([name, value]) => [name, JSON.stringify(value)]);
	const collectionEntries = Object.entries(recordJsons).map(([name, jsons]) => [
		name,
		`[${jsons.join(',')}]`,
	]);

	return {
		fileName: `sciolto-dati-${getLocalDate(now)}.json`,
		mimeType: 'application/json',
		content: serializeEntries([...fieldEntries, ['records', serializeEntries(collectionEntries)]]),
	};
}

function buildPhraseRow({ intentIt, native, said, explanationIt, category }) {
	return [intentIt, native, MISTAKE_CATEGORIES[category].label, said, explanationIt, AI_NOTICE];
}

/** One row for each card that has a readable mistake. */
export function buildPhrasesFile({ cards, mistakes, now }) {
	const rows = buildRepairItems(cards, mistakes).map(({ mistake }) => buildPhraseRow(mistake));
	// Anki ignores a line that starts with '#', so the header does not become a note.
	const header = `#${CSV_COLUMNS.join(CSV_OPTIONS.delimiter)}`;

	return {
		fileName: `sciolto-frasi-${getLocalDate(now)}.csv`,
		mimeType: 'text/csv',
		content: BYTE_ORDER_MARK + header + CSV_OPTIONS.newline + Papa.unparse(rows, CSV_OPTIONS),
	};
}
