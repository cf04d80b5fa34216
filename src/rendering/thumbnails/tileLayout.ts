import type { Size } from '@/domain/canvas/geometry';
import type { BandSection } from '@/rendering/woven/drawWovenBand';

const MIN_BAND_WIDTH_RATIO = 1 / 3;
/** A wider column no longer reads as a thread, so a band of under four columns does not fill the tile. */
const MAX_COLUMN_WIDTH_RATIO = 1 / 4;
/** More strips are shorter and leave more of the tile empty, so they must be wider by this factor. */
const MIN_STRIP_WIDTH_GAIN = 1.1;
/** Keeps the first and last rows of side-by-side strips clear of the tile's rounded corners. */
const STRIP_MARGIN_RATIO = 0.07;
const STRIP_GAP_RATIO = 0.14;
const MIN_STRIP_GAP_COLUMNS = 0.6;

/** The part of a chart that a tile must show. */
interface TileContent {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly cellHeightRatio: number;
}

/** Returns the band width at which `rowCount` rows are `height` tall. */
function getBandWidth(content: TileContent, rowCount: number, height: number): number {
  return (height / rowCount / content.cellHeightRatio) * content.columnCount;
}

/** Returns the space between two strips, in strip widths. */
function getGapRatio({ columnCount }: TileContent): number {
  return Math.max(STRIP_GAP_RATIO, MIN_STRIP_GAP_COLUMNS / columnCount);
}

function getStripWidth(content: TileContent, stripCount: number, area: Size): number {
  const rowsPerStrip = Math.ceil(content.rowCount / stripCount);
  const maxWidth = area.width / (stripCount + (stripCount - 1) * getGapRatio(content));
  return Math.min(getBandWidth(content, rowsPerStrip, area.height), maxWidth);
}

function findStripCount(content: TileContent, area: Size): number {
  let bestCount = 2;
  for (let count = 3; count <= Math.min(content.rowCount, area.width); count++) {
    const widthGain = getStripWidth(content, count, area) / getStripWidth(content, bestCount, area);
    if (widthGain >= MIN_STRIP_WIDTH_GAIN) bestCount = count;
  }
  return bestCount;
}

function layOutStrips(content: TileContent, tile: Size): BandSection[] {
  const margin = tile.width * STRIP_MARGIN_RATIO;
  const area = { width: tile.width - 2 * margin, height: tile.height - 2 * margin };
  const stripCount = findStripCount(content, area);
  const rowsPerStrip = Math.ceil(content.rowCount / stripCount);
  const width = getStripWidth(content, stripCount, area);
  const rowHeight = (width / content.columnCount) * content.cellHeightRatio;
  const pitch = width * (1 + getGapRatio(content));
  const left = (tile.width - (stripCount - 1) * pitch - width) / 2;
  const top = Math.round((tile.height - rowsPerStrip * rowHeight) / 2);

  return Array.from({ length: stripCount }, (_, stripIndex) => {
    const startRow = stripIndex * rowsPerStrip;
    const height = Math.min(rowsPerStrip, content.rowCount - startRow) * rowHeight;
    return {
      bounds: { x: Math.round(left + stripIndex * pitch), y: top, width, height },
      startRow,
      rowHeight,
    };
  });
}

/** Fits every row of `content` on the tile: at full width, else narrowed, else as side-by-side strips. */
export function layOutTile(content: TileContent, tile: Size): BandSection[] {
  const fittingWidth = getBandWidth(content, content.rowCount, tile.height);
  const maxWidth = tile.width * Math.min(1, content.columnCount * MAX_COLUMN_WIDTH_RATIO);
  if (fittingWidth < Math.min(maxWidth, tile.width * MIN_BAND_WIDTH_RATIO))
    return layOutStrips(content, tile);

  const width = Math.floor(Math.min(fittingWidth, maxWidth));
  const bounds = { x: Math.round((tile.width - width) / 2), y: 0, width, height: tile.height };
  return [{ bounds, startRow: 0, rowHeight: (width / content.columnCount) * content.cellHeightRatio }];
}
