import type { IndexRange } from '@/domain/chart/chart';

import type { Library, LibraryItem } from './library';
import { memoizeByIdentity } from './memoizeByIdentity';
import { sortItems } from './sortItems';
import type { SortOrder } from './sortOrder';

/** Every item of a library in result order, with its name folded once. */
type SearchIndex = readonly { item: LibraryItem; foldedName: string }[];

// Letters with a stroke have no Unicode decomposition, and a final sigma is only a form of its case.
const BASE_LETTERS: Partial<Record<string, string>> = { ø: 'o', ł: 'l', đ: 'd', ŧ: 't', ı: 'i', ς: 'σ' };
const FOLDED_CHARACTER_PATTERN = /[\u0300-\u036f]|[øłđŧıς]/g;

/** Removes case and accents. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(FOLDED_CHARACTER_PATTERN, (character) => BASE_LETTERS[character] ?? '');
}

const getIndexEntry = memoizeByIdentity((item: LibraryItem) => ({ item, foldedName: foldText(item.name) }));

export function createSearchIndex(library: Library, sortOrder: SortOrder): SearchIndex {
  // A manual order exists only within one folder.
  const resultOrder: SortOrder =
    sortOrder.key === 'manual' ? { key: 'name', direction: 'ascending' } : sortOrder;
  return sortItems(library, Array.from(library.values()), resultOrder).map(getIndexEntry);
}

/** Returns the items whose own name contains `query` literally, ignoring case and accents. */
export function searchItems(searchIndex: SearchIndex, query: string): LibraryItem[] {
  const foldedQuery = foldText(query.trim());
  return searchIndex.filter(({ foldedName }) => foldedName.includes(foldedQuery)).map(({ item }) => item);
}

/** Returns the UTF-16 range of `name` that first matches `query`, or null if none does. */
export function findMatchRange(name: string, query: string): IndexRange | null {
  const foldedQuery = foldText(query.trim());
  const foldedStartIndex = foldedQuery === '' ? -1 : foldText(name).indexOf(foldedQuery);
  if (foldedStartIndex === -1) return null;
  const foldedEndIndex = foldedStartIndex + foldedQuery.length;

  // Folding changes lengths, so the folded range is mapped back one code point at a time.
  let startIndex = 0;
  let endIndex = 0;
  let foldedLength = 0;
  for (const character of name) {
    const characterFoldedLength = foldText(character).length;
    if (foldedLength >= foldedEndIndex && characterFoldedLength > 0) break;
    foldedLength += characterFoldedLength;
    endIndex += character.length;
    if (foldedLength <= foldedStartIndex) startIndex = endIndex;
  }
  return { startIndex, endIndex };
}
