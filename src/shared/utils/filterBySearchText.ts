const KATAKANA_OFFSET = 0x60;

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[ァ-ヶ]/g, katakana =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET),
    );
}

/** Keeps the items whose text contains `searchText`, ignoring case, spaces, character width and kana type. */
export function filterBySearchText<T>(
  items: readonly T[],
  searchText: string,
  getText: (item: T) => string,
): readonly T[] {
  const query = normalizeText(searchText);
  return query === ''
    ? items
    : items.filter(item => normalizeText(getText(item)).includes(query));
}
