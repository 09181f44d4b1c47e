import { parse } from 'react-native-svg';
import { buildPortraitSvg } from '../../src/utils/portraitSvg.js';

// Consecutive characters select every face.
const NAMES = [...'ABCDEFGHIJKL'];

function listTagNames({ tag, children }) {
	return [tag, ...children.flatMap(listTagNames)];
}

describe('A portrait', () => {
	it.each(NAMES)('has only elements that react-native-svg draws directly (name: %s)', (name) => {
		let tagNames;
		parse(buildPortraitSvg({ name }), (tree) => {
			tagNames = new Set(listTagNames(tree));
			return tree;
		});

		expect(['svg', 'g', 'rect', 'path', 'circle', 'ellipse']).toEqual(expect.arrayContaining([...tagNames]));
	});

	it('is the same each time for one name', () => {
		expect(buildPortraitSvg({ name: 'Sam Whitfield' })).toBe(buildPortraitSvg({ name: 'Sam Whitfield' }));
	});

	it('is one of twelve faces', () => {
		expect(new Set(NAMES.map((name) => buildPortraitSvg({ name }))).size).toBe(12);
	});

	it('has an expression for each mood and for speaking', () => {
		const expressions = [
			{ mood: 'friendly' },
			{ mood: 'neutral' },
			{ mood: 'sceptical' },
			{ isSpeaking: true },
		];

		const portraits = expressions.map((expression) => buildPortraitSvg({ name: 'Sam', ...expression }));

		expect(new Set(portraits).size).toBe(4);
	});
});
