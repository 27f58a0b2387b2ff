const MAX_LARGE_NAME_LENGTH = 30;

/** The text variant of a heading that holds an item's name. A long name gets smaller type. */
export function getNameVariant(name: string): 'title' | 'sectionTitle' {
  return name.length > MAX_LARGE_NAME_LENGTH ? 'sectionTitle' : 'title';
}
