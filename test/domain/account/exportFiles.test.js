import Papa from 'papaparse';
import { buildDataFile, buildPhrasesFile } from '../../../src/domain/account/exportFiles.js';
import { buildMistake, buildRepairCard } from '../../support/recordBuilders.js';

// 9 January in Rome.
const NOW = new Date('2027-01-08T23:30:00.000Z');

function buildCsv(mistakeFields) {
	return buildPhrasesFile({ cards: [buildRepairCard()], mistakes: [buildMistake(mistakeFields)], now: NOW })
		.content;
}

function parseRows(csv) {
	return Papa.parse(csv, { delimiter: ';', comments: '#' }).data;
}

describe('buildPhrasesFile', () => {
	it('starts with a byte order mark and a header that Anki skips', () => {
		const [header] = buildCsv().split('\r\n');

		expect(header).toBe('\uFEFF#Italiano;Inglese;Categoria;Avevi detto;Spiegazione;Origine');
	});

	it('has a row that is labelled as AI-generated for a card', () => {
		expect(parseRows(buildCsv())).toEqual([
			[
				'Dipende dai volumi.',
				'It depends on the volume.',
				'Grammatica',
				'It depends of the volume.',
				'«Dipendere da» in inglese vuole sempre on.',
				'Contiene testo generato da un’AI',
			],
		]);
	});

	it.each(['Perché è già così', 'Sì; anzi, no', 'Ha detto "forse"', 'Prima\nseconda', '#1 in Italia'])(
		'keeps %j in one cell',
		(intentIt) => {
			expect(parseRows(buildCsv({ intentIt }))[0][0]).toBe(intentIt);
		}
	);

	it.each(['=1+1', '+39 02', '-10%', '@SUM(A1)', ' =1+1', '\t=1+1', '=1\n+1'])(
		'escapes %j so that it does not run as a formula',
		(native) => {
			expect(parseRows(buildCsv({ native }))[0][1]).toBe(`'${native}`);
		}
	);

	it('leaves empty the cells that a saved phrase lacks', () => {
		const [row] = parseRows(buildCsv({ turnId: null, category: null, said: null, explanationIt: null }));

		expect(row.slice(0, 5)).toEqual(['Dipende dai volumi.', 'It depends on the volume.', '', '', '']);
	});

	it('uses an older mistake of a card whose newest is missing', () => {
		const mistake = buildMistake();
		const card = buildRepairCard({ mistakeId: 'missing', mistakeIds: [mistake.id, 'missing'] });

		const { content } = buildPhrasesFile({ cards: [card], mistakes: [mistake], now: NOW });

		expect(parseRows(content)).toHaveLength(1);
	});

	it('omits a mistake without a card and a card without its mistake', () => {
		const { content } = buildPhrasesFile({
			cards: [
				buildRepairCard(),
				buildRepairCard({ id: 'card-2', mistakeId: 'missing', mistakeIds: ['missing'] }),
			],
			mistakes: [buildMistake(), buildMistake({ id: 'not-saved' })],
			now: NOW,
		});

		expect(parseRows(content)).toHaveLength(1);
	});
});

describe('buildDataFile', () => {
	const dataFile = buildDataFile({ records: {}, unreadableValues: {}, entitlement: null, now: NOW });

	it('marks the data as containing AI-generated text', () => {
		expect(JSON.parse(dataFile.content).containsAiGeneratedText).toBe(true);
	});

	it('says that it leaves out the recordings', () => {
		expect(JSON.parse(dataFile.content).notIncluded).toContainEqual(expect.stringContaining('audio'));
	});

	it('names the file after the local date', () => {
		expect(dataFile.fileName).toBe('sciolto-dati-2027-01-09.json');
	});
});
