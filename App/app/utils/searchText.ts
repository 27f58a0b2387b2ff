/** Characters that the server's `unaccent` replaces and Unicode does not decompose. */
const ASCII_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
};

function removeAccent(character: string): string {
  return (
    ASCII_REPLACEMENTS[character] ?? character.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
  );
}

/** Lower case, without accents or the final form of sigma. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replace(/[^ -~]/g, removeAccent);
}

/** Whether `text` contains `search`, ignoring case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(search));
}
