import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { getBreadcrumbSegments, type BreadcrumbSegment } from '@/domain/library/breadcrumb';
import { findFolder, getParentId, type Library, type LibraryItem } from '@/domain/library/library';
import { countCharts, getFolderPath } from '@/domain/library/tree';

export function joinDetails(details: readonly (string | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatDate(
  t: TFunction,
  timestamp: string,
  keyPrefix: 'dates' | 'editDates' | 'wovenDates',
): string {
  const date = dayjs(timestamp);
  const now = dayjs();
  if (date.isSame(now, 'day')) return t(`library.${keyPrefix}.today`);
  if (date.isSame(now.subtract(1, 'day'), 'day')) return t(`library.${keyPrefix}.yesterday`);
  return t(`library.${keyPrefix}.earlier`, {
    date: date.format(date.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY'),
  });
}

/** A chart's dimensions, or the number of charts in a folder or a project. */
export function formatItemSize(t: TFunction, library: Library, item: LibraryItem): string {
  return item.kind === 'chart'
    ? t('common.size', { width: item.width, height: item.height })
    : t('common.chartCount', { count: countCharts(library, item) });
}

/** The item's size, with its weave type if it is a chart and its kind if it is a project. */
export function formatItemDetails(t: TFunction, library: Library, item: LibraryItem): string {
  return joinDetails([
    item.kind === 'project' && t('library.kinds.project'),
    formatItemSize(t, library, item),
    item.kind === 'chart' && t(`common.weaveTypes.${item.weaveType}`),
  ]);
}

export function formatFolderName(t: TFunction, library: Library, folderId: string | null): string {
  return findFolder(library, folderId)?.name ?? t('library.title');
}

export function formatSegment(t: TFunction, segment: BreadcrumbSegment): string {
  return segment.kind === 'overflow' ? '…' : (segment.folder?.name ?? t('library.title'));
}

/** The path of the folder that holds the item. */
export function formatItemLocation(t: TFunction, library: Library, item: LibraryItem): string {
  return getBreadcrumbSegments(getFolderPath(library, getParentId(item)))
    .map((segment) => formatSegment(t, segment))
    .join(' › ');
}
