import type { Chart } from '@/domain/chart/chart';

import { getWarpEnds } from './warpEnds';
import type { LengthUnit, WarpPlanInputs } from './warpPlanInputs';
import { getEffectiveWeaveType, getWeaveStructure } from './weaveStructure';

const CENTIMETERS_PER_METER = 100;
const INCHES_PER_YARD = 36;

interface WarpYarn {
  readonly paletteIndex: number;
  readonly warpEndCount: number;
  readonly yarnLength: number;
}

/** Lengths are unrounded, in the unit of the inputs. */
export interface WarpPlan {
  /** The displayed palette index of each warp end, in warping order. */
  readonly warpEnds: readonly number[];
  readonly heddleCount: number;
  readonly bandWidth: number;
  /** Before shrinkage. */
  readonly wovenLength: number;
  readonly warpLength: number;
  /** Rounded to a whole row. */
  readonly rowCount: number;
  /** Passes through the whole chart; fractional. */
  readonly repeatCount: number;
  /** In palette order. */
  readonly yarns: readonly WarpYarn[];
}

export function getEndsPerColumn(chart: Chart, inputs: WarpPlanInputs): number {
  const { endsPerColumn } = getWeaveStructure(chart);
  return getEffectiveWeaveType(chart) === 'inkle' ? endsPerColumn : (inputs.endsPerColumn ?? endsPerColumn);
}

export function calculateWarpPlan(chart: Chart, inputs: WarpPlanInputs): WarpPlan {
  const warpEnds = getWarpEnds(chart, getEndsPerColumn(chart, inputs));
  const wovenLength = inputs.finishedLength / (1 - inputs.shrinkagePercent / 100);
  const warpLength = wovenLength / (1 - inputs.takeUpPercent / 100) + inputs.loomWasteLength;
  const rowCount = Math.round(wovenLength * inputs.rowsPerUnit);

  const yarns = [...chart.palette.keys()]
    .map((paletteIndex) => {
      const warpEndCount = warpEnds.filter((endColor) => endColor === paletteIndex).length;
      return { paletteIndex, warpEndCount, yarnLength: warpLength * warpEndCount };
    })
    .filter(({ warpEndCount }) => warpEndCount > 0);

  return {
    warpEnds,
    heddleCount: Math.ceil(warpEnds.length / 2),
    bandWidth: warpEnds.length / inputs.endsPerUnit,
    wovenLength,
    warpLength,
    rowCount,
    repeatCount: rowCount / chart.height,
    yarns,
  };
}

/** Converts centimeters to meters and inches to yards, the units in which yarn is sold. */
export function convertToYarnUnit(length: number, unit: LengthUnit): number {
  return length / (unit === 'centimeter' ? CENTIMETERS_PER_METER : INCHES_PER_YARD);
}

/** Rounds up to one decimal, so that a measured warp is never short. */
export function roundUpLength(length: number): number {
  // toFixed removes floating-point error, which would otherwise round an exact tenth up to the next.
  return Math.ceil(Number((length * 10).toFixed(6))) / 10;
}
