/** Converts `text` to lower case, removes its accents and straightens its apostrophes. */
export function foldCharacters(text) {
	return text
		.toLowerCase()
		.normalize('NFD')
		.replace(/[\u0300-\u036f]/g, '')
		.replace(/[‘’ʼ´`]/g, "'");
}
