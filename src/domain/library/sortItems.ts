import type { Library, LibraryItem } from './library';
import { memoizeByIdentity } from './memoizeByIdentity';
import type { SortOrder } from './sortOrder';
import { countCharts } from './tree';

type SortValue = number | string;
type ValueSortKey = Exclude<SortOrder['key'], 'manual' | 'name'>;

const compareNames = new Intl.Collator(undefined, { numeric: true }).compare;

const sortByName = memoizeByIdentity((items: readonly LibraryItem[]): readonly LibraryItem[] =>
  [...items].sort((first, second) => compareNames(first.name, second.name)),
);

function getSortValue(library: Library, item: LibraryItem, key: ValueSortKey): SortValue | undefined {
  switch (key) {
    case 'width':
    case 'height':
      return item.kind === 'chart' ? item[key] : undefined;
    case 'createdAt':
    case 'updatedAt':
      return item[key];
    case 'chartCount':
      return countCharts(library, item);
  }
}

/**
 * Items without the sort key go last and ties sort by ascending name, in both directions.
 * The manual order is the order of `items`.
 */
export function sortItems(
  library: Library,
  items: readonly LibraryItem[],
  { key, direction }: SortOrder,
): readonly LibraryItem[] {
  if (key === 'manual') return items;
  const itemsByName = sortByName(items);
  if (key === 'name') return direction === 'ascending' ? itemsByName : [...itemsByName].reverse();

  const entries: { item: LibraryItem; value: SortValue }[] = [];
  const itemsWithoutValue: LibraryItem[] = [];
  for (const item of itemsByName) {
    const value = getSortValue(library, item, key);
    if (value === undefined) itemsWithoutValue.push(item);
    else entries.push({ item, value });
  }

  const sign = direction === 'ascending' ? 1 : -1;
  entries.sort((first, second) => {
    if (first.value === second.value) return 0;
    return first.value > second.value ? sign : -sign;
  });
  return entries.map(({ item }) => item).concat(itemsWithoutValue);
}
