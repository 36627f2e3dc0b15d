/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

const SPECIAL_LETTER_PATTERN = /[æđðıłøœßþ]/g;
// Accents, Arabic vowel marks, apostrophes and zero-width characters.
const IGNORED_PATTERN =
  /[\u0300-\u036f\u064b-\u0652'`‘’ʻʼ\u00ad\u200b-\u200f\ufe0f\ufeff]/g;
// Everything except letters and digits: the gaps exclude punctuation, symbols and emoji.
const SEPARATOR_PATTERN = /[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g;

/** Reduces a query or a catalog string to lower-case base letters and digits, with one space between words. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(SPECIAL_LETTER_PATTERN, letter => BASE_LETTERS[letter] ?? letter)
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

export function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}
