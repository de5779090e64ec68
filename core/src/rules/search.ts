/** Letters that Unicode does not decompose, but that people type without the stroke. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};

// Latin, Greek, Cyrillic, Hebrew and Arabic marks are optional in writing. Those of Indic scripts,
// Thai and kana make other words, so they stay.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670]|\u0640/g;

/** Text with case and accents removed, for comparing what people type with what is stored. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ßøłđðıæœς’]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');

export const searchWords = (query: string): string[] => fold(query).split(/\s+/).filter(Boolean);

export const matchesSearch = (text: string, query: string): boolean => {
  const folded = fold(text);
  return searchWords(query).every(word => folded.includes(word));
};
