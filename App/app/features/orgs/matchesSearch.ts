const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[\s_]+/g, ' ')
    .toLowerCase();
}

/** Whether `text` contains `search`, ignoring case and accents. An underscore counts as a space. */
export function matchesSearch(text: string, search: string): boolean {
  return normalizeText(text).includes(normalizeText(search));
}
