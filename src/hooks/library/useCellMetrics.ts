import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Settings } from '@/domain/settings';
import { TILE_HEIGHT_RATIO } from '@/domain/thumbnails/thumbnail';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/theme/typography';

/** The fixed dimensions of the library's cells, in points. */
export interface CellMetrics {
  layout: Settings['libraryLayout'];
  columnCount: number;
  cellWidth: number;
  cellHeight: number;
  /** The space between a cell's edge and its content. */
  cellPadding: number;
  coverWidth: number;
  coverHeight: number;
  /** The space between the window's edges and the cells. */
  marginLeft: number;
  marginRight: number;
}

const LIST_COVER_WIDTH = 54;
const MIN_TILE_WIDTHS = { phone: 96, phoneLandscape: 96, tablet: 140 };
const CELL_PADDINGS = { grid: 6, list: SPACING.sm };

export function useCellMetrics(layout: Settings['libraryLayout'], hasPathLine: boolean): CellMetrics {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const windowLayout = useWindowLayout();

  return useMemo(() => {
    const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
    const nameLineHeight = TYPOGRAPHY.label.lineHeight * textScale;
    const detailLineHeight = TYPOGRAPHY.caption.lineHeight * textScale;
    const cellPadding = CELL_PADDINGS[layout];
    const marginLeft = insets.left + SCREEN_MARGIN - cellPadding;
    const marginRight = insets.right + SCREEN_MARGIN - cellPadding;
    const rowWidth = width - marginLeft - marginRight;

    // Tiles widen at half the rate of the text, which keeps two columns on a phone at 200%.
    const minCellWidth = (MIN_TILE_WIDTHS[windowLayout] * (1 + textScale)) / 2 + 2 * cellPadding;
    const columnCount = layout === 'grid' ? Math.max(2, Math.floor(rowWidth / minCellWidth)) : 1;
    const cellWidth = rowWidth / columnCount;
    const coverWidth = layout === 'grid' ? cellWidth - 2 * cellPadding : LIST_COVER_WIDTH;
    const coverHeight = coverWidth * TILE_HEIGHT_RATIO;
    const contentHeight =
      layout === 'grid'
        ? coverHeight + SPACING.sm + nameLineHeight + detailLineHeight
        : Math.max(coverHeight, 2 * nameLineHeight + (hasPathLine ? 2 : 1) * detailLineHeight);
    const cellHeight = Math.ceil(contentHeight) + 2 * cellPadding;

    return {
      layout,
      columnCount,
      cellWidth,
      cellHeight,
      cellPadding,
      coverWidth,
      coverHeight,
      marginLeft,
      marginRight,
    };
  }, [layout, hasPathLine, width, fontScale, insets.left, insets.right, windowLayout]);
}
