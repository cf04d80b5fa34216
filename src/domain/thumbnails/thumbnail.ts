const THUMBNAIL_KINDS = ['tile', 'overview', 'strip', 'sample'] as const;

export const THUMBNAIL_DIRECTORY = 'thumbnails';

/** A tile's height divided by its width. */
export const TILE_HEIGHT_RATIO = 4 / 3;

/** A strip's height divided by its width. */
export const STRIP_HEIGHT_RATIO = 3.25;

/**
 * - `tile`: every distinct row, on a 3:4 image.
 * - `overview`: every row once, from top to bottom.
 * - `strip`: a long piece from the start of the band, at its true proportions.
 * - `sample`: a short piece of the same.
 */
export type ThumbnailKind = (typeof THUMBNAIL_KINDS)[number];

export interface ThumbnailTarget {
  readonly chartId: string;
  readonly kind: ThumbnailKind;
}

export interface ThumbnailFile extends ThumbnailTarget {
  /** The `ChartSummary.revision` that the image shows. */
  readonly revision: number;
}

export function getThumbnailKey({ chartId, kind }: ThumbnailTarget): string {
  return `${chartId}.${kind}`;
}

/** Each revision has its own path, because expo-image keeps an overwritten file in its cache. */
export function getThumbnailPath(file: ThumbnailFile): string {
  return `${THUMBNAIL_DIRECTORY}/${getThumbnailKey(file)}.${file.revision}.png`;
}

/** Returns null if `fileName` is not the last component of a `getThumbnailPath` result. */
export function parseThumbnailFileName(fileName: string): ThumbnailFile | null {
  const [, chartId, kindName, revision] = /^(.+)\.(\w+)\.(\d+)\.png$/.exec(fileName) ?? [];
  const kind = THUMBNAIL_KINDS.find((candidate) => candidate === kindName);
  return kind ? { chartId, kind, revision: Number(revision) } : null;
}
