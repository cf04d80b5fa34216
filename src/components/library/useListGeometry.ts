import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ListGeometry } from '@/domain/library/listGeometry';
import type { CellMetrics } from '@/hooks/library/useCellMetrics';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import { HEADER_HEIGHT, SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { SEGMENT_PADDING } from './BreadcrumbLink';
import { countToolbarRows, TOOLBAR_ROW_HEIGHT } from './LibraryToolbar';
import { SELECTION_BAR_HEIGHT } from './SelectionBar';

interface MeasuredGeometry {
  geometry: ListGeometry;
  /** For the view that holds everything above the first cell. */
  handleListHeaderLayout: (event: LayoutChangeEvent) => void;
  handleSegmentLayout: (segmentIndex: number, width: number) => void;
}

/** Describes a list that fills the window. */
export function useListGeometry(view: LibraryView, metrics: CellMetrics): MeasuredGeometry {
  const insets = useSafeAreaInsets();
  const viewportHeight = useSafeAreaFrame().height;
  const headerHeight = insets.top + HEADER_HEIGHT;
  const [cellsTop, setCellsTop] = useState(headerHeight);
  const [segmentWidths, setSegmentWidths] = useState<Readonly<Record<number, number>>>({});

  const breadcrumb = {
    left: insets.left + SCREEN_MARGIN - SEGMENT_PADDING,
    top: cellsTop - countToolbarRows(view) * TOOLBAR_ROW_HEIGHT,
    height: TOOLBAR_ROW_HEIGHT,
    segmentWidths: Object.values(segmentWidths),
  };

  return {
    geometry: {
      itemCount: view.items.length,
      columnCount: metrics.columnCount,
      cellWidth: metrics.cellWidth,
      cellHeight: metrics.cellHeight,
      cellsLeft: metrics.marginLeft,
      cellsTop,
      paddingBottom: insets.bottom + SPACING.xxl + (view.selection.selectedIds ? SELECTION_BAR_HEIGHT : 0),
      viewportHeight,
      headerHeight,
      breadcrumb: view.folderId === null || view.isSearching ? null : breadcrumb,
    },
    handleListHeaderLayout: (event) => setCellsTop(event.nativeEvent.layout.height),
    handleSegmentLayout: (segmentIndex, width) =>
      setSegmentWidths((widths) => ({ ...widths, [segmentIndex]: width })),
  };
}
