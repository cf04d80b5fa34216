import { groupByKey } from './groupByKey';
import type { Library, LibraryItem } from './library';
import type { SortOrder } from './sortOrder';
import { countCharts } from './tree';

type NumericSortKey = Exclude<SortOrder['key'], 'manual' | 'name'>;

const compareNames = new Intl.Collator(undefined, { numeric: true }).compare;

function sortByName(items: readonly LibraryItem[]): LibraryItem[] {
  return [...items].sort((first, second) => compareNames(first.name, second.name));
}

function getSortValue(library: Library, item: LibraryItem, key: NumericSortKey): number | undefined {
  switch (key) {
    case 'width':
    case 'height':
      return item.kind === 'chart' ? item[key] : undefined;
    case 'createdAt':
    case 'updatedAt':
      return Date.parse(item[key]);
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
  if (key === 'name') return direction === 'ascending' ? sortByName(items) : sortByName(items).reverse();

  // Collation is the slow comparison, so grouping limits it to the items that tie.
  const sign = direction === 'ascending' ? 1 : -1;
  const itemsByRank = groupByKey(items, (item) => {
    const value = getSortValue(library, item, key);
    return value === undefined ? Infinity : sign * value;
  });
  const ranks = Array.from(Float64Array.from(itemsByRank.keys()).sort());
  return ranks.flatMap((rank) => sortByName(itemsByRank.get(rank) ?? []));
}
