import type { Chart, WeaveType } from '@/domain/chart/chart';
import { getEffectiveWeaveType } from '@/domain/weaving/weaveStructure';

import { STRUCTURE_IDS } from './shader/threadStructures';

export interface WeaveGeometry {
  readonly structureId: number;
  /** A woven cell's height divided by its width. */
  readonly cellHeightRatio: number;
  /** The width of a visible thread, in columns. */
  readonly columnsPerSegment: number;
}

const WEAVE_GEOMETRIES: Readonly<Record<WeaveType, WeaveGeometry>> = {
  pickup: { structureId: STRUCTURE_IDS.warpFloats, cellHeightRatio: 1.25, columnsPerSegment: 1 },
  pebble: { structureId: STRUCTURE_IDS.warpFloats, cellHeightRatio: 1.25, columnsPerSegment: 1 },
  warpFloat: { structureId: STRUCTURE_IDS.warpFloats, cellHeightRatio: 1.25, columnsPerSegment: 1 },
  doubleWeave: { structureId: STRUCTURE_IDS.doubleWeave, cellHeightRatio: 1.5, columnsPerSegment: 1 },
  inkle: { structureId: STRUCTURE_IDS.plainWeave, cellHeightRatio: 3, columnsPerSegment: 2 },
  supplementaryWeft: { structureId: STRUCTURE_IDS.weftFloats, cellHeightRatio: 1, columnsPerSegment: 1 },
};

export function getWeaveGeometry(chart: Chart): WeaveGeometry {
  return WEAVE_GEOMETRIES[getEffectiveWeaveType(chart)];
}
