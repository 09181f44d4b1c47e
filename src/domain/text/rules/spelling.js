import { buildWordPattern } from './wordPattern.js';

const WORD_VARIANTS = {
	acknowledgement: 'acknowledgment',
	ageing: 'aging',
	alright: 'all right',
	aluminium: 'aluminum',
	amongst: 'among',
	cheque: 'check',
	'e mail': 'email',
	grey: 'gray',
	judgement: 'judgment',
	learnt: 'learned',
	mould: 'mold',
	mr: 'mister',
	ok: 'okay',
	programme: 'program',
	sceptical: 'skeptical',
	storey: 'story',
	till: 'until',
	tonne: 'ton',
	tyre: 'tire',
	vs: 'versus',
	whilst: 'while',
};

/** Give the UK and US spellings of a word one form. */
export const SPELLING_RULES = [
	[
		buildWordPattern`(${Object.keys(WORD_VARIANTS).join('|')})(s?)`,
		([, word, plural]) => WORD_VARIANTS[word] + plural,
	],
	// The UK form is canonical here, because "promise" and "advise" have no form with "z".
	[/(?<=[a-z]{3}[iy])z(?=e|ing|ation|able)/g, 's'],
	[/(?<=behavi|col|endeav|fav|flav|harb|hon|hum|lab|neighb|rum)our/g, 'or'],
	[/(?<=calib|cent|fib|lit|met|theat)re(?=s?\b)/g, 'er'],
	[/(?<=cance|channe|counse|dia|fue|labe|leve|mode|riva|signa|tota|trave)ll(?=ed|ing|er|or|ation)/g, 'l'],
	[/(?<=\b(?:enro|fulfi|insta))l(?=s?\b|ment)/g, 'll'],
	[/(?<=\b(?:def|lic|off))ence/g, 'ense'],
	[/(?<=\b(?:ana|cata|dia))logue(?=s?\b)/g, 'log'],
	[/\bpractis(?=e|ing)/g, 'practic'],
	[/\benquir/g, 'inquir'],
	[/ae(?=sth|di|mi)/g, 'e'],
];
