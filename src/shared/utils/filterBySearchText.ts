function normalizeText(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Keeps the items whose text contains `searchText`, ignoring case and character width. */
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
