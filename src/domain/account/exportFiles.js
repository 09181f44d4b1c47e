import Papa from 'papaparse';
import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { FORMAT_VERSION } from '../records/formatUpgrade.js';
import { buildRepairItems } from '../repairs/repairItems.js';
import { getLocalDate } from '../time/localDate.js';

const AI_NOTICE = 'Contiene testo generato da un’AI';
const OMITTED_DATA = [
	'L’audio delle call, che resta solo sul telefono',
	'Il codice di recupero',
	'Il tema dell’app',
	'Le segnalazioni che hai inviato',
];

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

/** `records` maps collection names to arrays, and `unreadableValues` maps storage keys to their text. */
export function buildDataFile({ records, unreadableValues, entitlement, now }) {
	return {
		fileName: `sciolto-dati-${getLocalDate(now)}.json`,
		mimeType: 'application/json',
		content: JSON.stringify({
			notice: AI_NOTICE,
			containsAiGeneratedText: true,
			notIncluded: OMITTED_DATA,
			exportedAt: now.toISOString(),
			formatVersion: FORMAT_VERSION,
			entitlement,
			records,
			unreadableValues,
		}),
	};
}

// A saved phrase can have a null `category`, `said` or `explanationIt`, which becomes an empty cell.
function buildPhraseRow({ intentIt, native, said, explanationIt, category }) {
	const categoryLabel = category && MISTAKE_CATEGORIES[category].label;
	return [intentIt, native, categoryLabel, said, explanationIt, AI_NOTICE];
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
