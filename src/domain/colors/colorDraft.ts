import type { Chart, IndexRange, PaletteColor } from '@/domain/chart/chart';
import { resolvePaletteIndex } from '@/domain/chart/displayedColors';

import { resetColumnColors, setColumnHex } from './columnColors';
import { convertHexToHsb, convertHsbToHex, type HsbChannel, type HsbColor } from './hsb';
import {
  addColor,
  getIndexAfterRemoval,
  isColorInUse,
  PaletteSizeError,
  removeColor,
  setColorHex,
  setYarnName,
  suggestHex,
} from './paletteEdits';

export type ColorScope = 'chart' | 'columns';

export interface ColorTarget {
  readonly paletteIndex: number;
  readonly scope: ColorScope;
  /** Applies while `scope` is `columns`. */
  readonly columnRange: IndexRange;
}

/**
 * The Color editor's uncommitted changes. The selected color's change stays separate from `baseChart`,
 * so it can move to another scope, and a slider drag adds one palette entry instead of one per step.
 */
export interface ColorDraft {
  readonly baseChart: Chart;
  readonly target: ColorTarget;
  readonly pendingChange: Partial<PaletteColor>;
  /** The slider positions. A hex cannot hold the hue of a gray, so they are not derived from it. */
  readonly hsb: HsbColor;
}

export interface ColorDraftResult {
  readonly chart: Chart;
  /** The pending change needs a new entry while every entry is in use, and `chart` does not include it. */
  readonly isRefused: boolean;
}

export type ColorDraftAction =
  | { type: 'selectColor'; paletteIndex: number }
  | { type: 'setScope'; scope: ColorScope }
  | { type: 'setColumnRange'; columnRange: IndexRange }
  | { type: 'setHex'; hex: string }
  | { type: 'setChannel'; channel: HsbChannel; value: number }
  | { type: 'setYarnName'; yarnName: string }
  | { type: 'addColor' }
  | { type: 'removeColor'; replacementIndex: number | null }
  | { type: 'resetColumns' };

/** If the columns of the range display different entries, the first column decides. */
function getDisplayedIndex(chart: Chart, { paletteIndex, scope, columnRange }: ColorTarget): number {
  return scope === 'chart' ? paletteIndex : resolvePaletteIndex(chart, columnRange.startIndex, paletteIndex);
}

export function getTargetColor(chart: Chart, target: ColorTarget): PaletteColor {
  return chart.palette[getDisplayedIndex(chart, target)];
}

export function getTargetColumnRange(chart: Chart, { scope, columnRange }: ColorTarget): IndexRange {
  return scope === 'chart' ? { startIndex: 0, endIndex: chart.width } : columnRange;
}

export function createColorDraft(baseChart: Chart, target: ColorTarget): ColorDraft {
  const hsb = convertHexToHsb(getTargetColor(baseChart, target).hex);
  return { baseChart, target, pendingChange: {}, hsb };
}

function setTargetHex(chart: Chart, { paletteIndex, scope, columnRange }: ColorTarget, hex: string): Chart {
  return scope === 'chart'
    ? setColorHex(chart, paletteIndex, hex)
    : setColumnHex(chart, columnRange, paletteIndex, hex);
}

export function resolveColorDraft({ baseChart, target, pendingChange }: ColorDraft): ColorDraftResult {
  const { hex, yarnName } = pendingChange;
  try {
    let chart = baseChart;
    if (hex !== undefined) chart = setTargetHex(chart, target, hex);
    if (yarnName !== undefined) chart = setYarnName(chart, getDisplayedIndex(chart, target), yarnName);
    return { chart, isRefused: false };
  } catch (error) {
    if (error instanceof PaletteSizeError) return { chart: baseChart, isRefused: true };
    throw error;
  }
}

/** Returns the unused entry of a full palette that the pending change overwrites in `resolvedChart`. */
export function findOverwrittenIndex({ baseChart, target }: ColorDraft, resolvedChart: Chart): number | null {
  const displayedIndex = getDisplayedIndex(resolvedChart, target);
  const previousColor = baseChart.palette.at(displayedIndex);
  if (displayedIndex === target.paletteIndex || !previousColor) return null;
  const isHexChanged = previousColor.hex !== resolvedChart.palette[displayedIndex].hex;
  return isHexChanged && !isColorInUse(baseChart, displayedIndex) ? displayedIndex : null;
}

function movePendingChange(draft: ColorDraft, target: ColorTarget): ColorDraft {
  if (draft.pendingChange.hex !== undefined) return { ...draft, target };
  return { ...createColorDraft(draft.baseChart, target), pendingChange: draft.pendingChange };
}

export function reduceColorDraft(draft: ColorDraft, action: ColorDraftAction): ColorDraft {
  const { target, pendingChange } = draft;
  switch (action.type) {
    case 'selectColor':
      if (action.paletteIndex === target.paletteIndex) return draft;
      return createColorDraft(resolveColorDraft(draft).chart, {
        ...target,
        paletteIndex: action.paletteIndex,
      });
    case 'setScope':
      return movePendingChange(draft, { ...target, scope: action.scope });
    case 'setColumnRange':
      return movePendingChange(draft, { ...target, columnRange: action.columnRange });
    case 'setHex': {
      const hsb = convertHexToHsb(action.hex, draft.hsb);
      return { ...draft, hsb, pendingChange: { ...pendingChange, hex: action.hex } };
    }
    case 'setChannel': {
      // Touching a slider without moving it must not replace the hex with its HSB round trip.
      if (action.value === draft.hsb[action.channel]) return draft;
      const hsb = { ...draft.hsb, [action.channel]: action.value };
      return { ...draft, hsb, pendingChange: { ...pendingChange, hex: convertHsbToHex(hsb) } };
    }
    case 'setYarnName':
      return { ...draft, pendingChange: { ...pendingChange, yarnName: action.yarnName } };
    case 'addColor': {
      const { chart } = resolveColorDraft(draft);
      // No cell stores the new index, so a column override of it would have no visible effect.
      const nextTarget: ColorTarget = { ...target, scope: 'chart', paletteIndex: chart.palette.length };
      return createColorDraft(addColor(chart, suggestHex(chart.palette)), nextTarget);
    }
    case 'removeColor': {
      const chart = removeColor(draft.baseChart, target.paletteIndex, action.replacementIndex);
      const selectedIndex = action.replacementIndex ?? Math.max(target.paletteIndex - 1, 0);
      const paletteIndex = getIndexAfterRemoval(selectedIndex, target.paletteIndex);
      return createColorDraft(chart, { ...target, paletteIndex });
    }
    case 'resetColumns': {
      const baseChart = resetColumnColors(draft.baseChart, getTargetColumnRange(draft.baseChart, target));
      return target.scope === 'chart' ? { ...draft, baseChart } : createColorDraft(baseChart, target);
    }
  }
}
