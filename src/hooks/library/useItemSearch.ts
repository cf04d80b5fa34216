import { useMemo, useState } from 'react';

import type { Library, LibraryItem } from '@/domain/library/library';
import { createSearchIndex, searchItems } from '@/domain/library/search';
import type { SortOrder } from '@/domain/library/sortOrder';

export interface ItemSearch {
  query: string;
  /** Null while the query is blank. */
  results: readonly LibraryItem[] | null;
  setQuery: (query: string) => void;
  setIsFieldFocused: (isFocused: boolean) => void;
}

export function useItemSearch(library: Library, sortOrder: SortOrder): ItemSearch {
  const [query, setQuery] = useState('');
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const hasQuery = query.trim() !== '';

  // Indexing on focus takes the sort of the whole library out of the first keystroke.
  const needsIndex = isFieldFocused || hasQuery;
  const searchIndex = useMemo(
    () => (needsIndex ? createSearchIndex(library, sortOrder) : []),
    [needsIndex, library, sortOrder],
  );
  const results = useMemo(
    () => (hasQuery ? searchItems(searchIndex, query) : null),
    [hasQuery, searchIndex, query],
  );

  return { query, results, setQuery, setIsFieldFocused };
}
