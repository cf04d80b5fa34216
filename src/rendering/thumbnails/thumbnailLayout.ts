import type { Size } from '@/domain/canvas/geometry';
import type { Chart } from '@/domain/chart/chart';
import { findVerticalRepeat } from '@/domain/chart/verticalRepeat';
import { clampNumber } from '@/domain/clampNumber';
import { STRIP_HEIGHT_RATIO, TILE_HEIGHT_RATIO, type ThumbnailKind } from '@/domain/thumbnails/thumbnail';
import type { BandSection } from '@/rendering/woven/drawWovenBand';
import { getWeaveGeometry } from '@/rendering/woven/weaveGeometry';

import { layOutTile } from './tileLayout';

const MAX_OVERVIEW_HEIGHT_RATIO = 6;
const SAMPLE_HEIGHT_RATIO = 0.7;

/** In pixels. */
interface ThumbnailLayout {
  readonly size: Size;
  readonly sections: readonly BandSection[];
}

function layOutSingleSection(size: Size, rowHeight: number): ThumbnailLayout {
  return { size, sections: [{ bounds: { x: 0, y: 0, ...size }, startRow: 0, rowHeight }] };
}

export function layOutThumbnail(chart: Chart, kind: ThumbnailKind, width: number): ThumbnailLayout {
  const { cellHeightRatio } = getWeaveGeometry(chart);
  const rowHeight = (width / chart.width) * cellHeightRatio;

  switch (kind) {
    case 'tile': {
      const size = { width, height: Math.round(width * TILE_HEIGHT_RATIO) };
      const content = { columnCount: chart.width, rowCount: findVerticalRepeat(chart), cellHeightRatio };
      return { size, sections: layOutTile(content, size) };
    }
    case 'overview': {
      const height = Math.round(
        clampNumber(chart.height * rowHeight, width, width * MAX_OVERVIEW_HEIGHT_RATIO),
      );
      return layOutSingleSection({ width, height }, height / chart.height);
    }
    case 'strip':
      return layOutSingleSection({ width, height: Math.round(width * STRIP_HEIGHT_RATIO) }, rowHeight);
    case 'sample':
      return layOutSingleSection({ width, height: Math.round(width * SAMPLE_HEIGHT_RATIO) }, rowHeight);
  }
}
