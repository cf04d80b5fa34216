import type { Folder } from './library';

export type BreadcrumbSegment =
  /** A null `folder` is the library root. */
  | { readonly kind: 'folder'; readonly folder: Folder | null }
  /** Stands for the ancestors that do not fit. */
  | { readonly kind: 'overflow' };

/** The number of segments that fit the width of a phone. */
export const COMPACT_SEGMENT_COUNT = 4;
export const WIDE_SEGMENT_COUNT = 7;

/** Keeps the root and the innermost folders of `path`. `maxSegmentCount` must be at least 3. */
export function getBreadcrumbSegments(
  path: readonly Folder[],
  maxSegmentCount = COMPACT_SEGMENT_COUNT,
): BreadcrumbSegment[] {
  const segments = [null, ...path].map((folder): BreadcrumbSegment => ({ kind: 'folder', folder }));
  if (segments.length <= maxSegmentCount) return segments;
  return [segments[0], { kind: 'overflow' }, ...segments.slice(2 - maxSegmentCount)];
}
