import fc from 'fast-check';

import { commitStroke } from '@/actions/canvas/canvasCommands';
import { commitEdit } from '@/actions/editor/commitEdit';
import {
  confirmPaste,
  fillSelection,
  flipSelection,
  nudgeSelection,
} from '@/actions/editor/selectionActions';
import { updateNudgeOptions } from '@/actions/editor/toolActions';
import type { Runtime } from '@/actions/runtime';
import { ChartSizeError, type Axis, type Chart, type IndexRange } from '@/domain/chart/chart';
import type { ChartEdit } from '@/domain/chart/chartEdit';
import type { Selection } from '@/domain/chart/selection';
import { resetColumnColors, setColumnHex } from '@/domain/colors/columnColors';
import {
  addColor,
  PaletteSizeError,
  removeColor,
  setColorHex,
  setYarnName,
} from '@/domain/colors/paletteEdits';
import { deleteLines, duplicateLines, flipLines, insertLines } from '@/domain/lines/lineEdits';
import { getDefaultLineRange } from '@/domain/lines/lineRange';
import { mirrorAndExtend } from '@/domain/lines/mirrorExtend';
import { NUDGE_DIRECTIONS, NUDGE_STEPS } from '@/domain/selection/nudge';
import { fillPebbleRows } from '@/domain/weaving/pebbleFill';

import { hexArbitrary } from './chartArbitrary';
import { getOpenChart } from './editorRuntime';

const optionsArbitrary = fc.record({
  axis: fc.constantFrom<Axis>('row', 'column'),
  insertSide: fc.constantFrom('before', 'after'),
  count: fc.integer({ min: 1, max: 4 }),
  hex: hexArbitrary,
  mirrorOptions: fc.record({ side: fc.constantFrom('right', 'below'), hasSharedCenter: fc.boolean() }),
  flipDirection: fc.constantFrom('leftRight', 'topBottom'),
  nudgeDirection: fc.constantFrom(...NUDGE_DIRECTIONS),
  nudgeOptions: fc.record({ step: fc.constantFrom(...NUDGE_STEPS), isWrapEnabled: fc.boolean() }),
  pastePosition: fc.record({
    rowIndex: fc.integer({ min: -2, max: 8 }),
    columnIndex: fc.integer({ min: -2, max: 8 }),
  }),
  /** Reduced modulo the chart's size and palette size at the time of the edit. */
  indexSeeds: fc.array(fc.nat(999), { minLength: 5, maxLength: 5 }),
});

type EditOptions = typeof optionsArbitrary extends fc.Arbitrary<infer Options> ? Options : never;

interface EditContext extends EditOptions {
  runtime: Runtime;
  chart: Chart;
  selection: Selection;
  /** The selected lines on `axis`. */
  range: IndexRange;
  columnRange: IndexRange;
  paletteIndex: number;
  nextPaletteIndex: number;
}

function createEditAction(createEdit: (context: EditContext) => ChartEdit): (context: EditContext) => void {
  return (context) => commitEdit(context.runtime, createEdit(context));
}

/** Every edit that the Editor offers. */
const EDIT_ACTIONS = {
  paint: ({ runtime, selection }) => commitStroke(runtime, [selection]),
  fill: ({ runtime }) => fillSelection(runtime),
  flip: ({ runtime, flipDirection }) => flipSelection(runtime, flipDirection),
  paste: ({ runtime, pastePosition }) => {
    runtime.editorStore.setState({ pastePosition });
    confirmPaste(runtime);
  },
  holdNudge: ({ runtime, nudgeDirection, nudgeOptions, count }) => {
    const undoGroupId = Symbol();
    updateNudgeOptions(runtime, nudgeOptions);
    for (let index = 0; index < count; index++) nudgeSelection(runtime, nudgeDirection, undoGroupId);
  },
  insertLines: createEditAction(({ chart, axis, range, insertSide, count }) =>
    insertLines(chart, axis, range, insertSide, count),
  ),
  duplicateLines: createEditAction(({ chart, axis, range }) => duplicateLines(chart, axis, range)),
  flipLines: createEditAction(({ chart, axis, range }) => flipLines(chart, axis, range)),
  deleteLines: createEditAction(({ chart, axis, range }) => deleteLines(chart, axis, range)),
  mirrorAndExtend: createEditAction(({ chart, mirrorOptions }) => mirrorAndExtend(chart, mirrorOptions)),
  fillPebbleRows: createEditAction(({ chart, selection, paletteIndex, nextPaletteIndex, count }) =>
    fillPebbleRows(chart, selection, {
      paletteIndices: [paletteIndex, nextPaletteIndex],
      phase: 'pair',
      firstRowNumber: count,
    }),
  ),
  setColorHex: createEditAction(({ chart, paletteIndex, hex }) => ({
    chart: setColorHex(chart, paletteIndex, hex),
  })),
  setYarnName: createEditAction(({ chart, paletteIndex, hex }) => ({
    chart: setYarnName(chart, paletteIndex, `Yarn ${hex}`),
  })),
  addColor: createEditAction(({ chart, hex }) => ({ chart: addColor(chart, hex) })),
  removeColor: createEditAction(({ chart, paletteIndex, nextPaletteIndex }) => ({
    chart: removeColor(chart, paletteIndex, nextPaletteIndex),
  })),
  setColumnHex: createEditAction(({ chart, columnRange, paletteIndex, hex }) => ({
    chart: setColumnHex(chart, columnRange, paletteIndex, hex),
  })),
  resetColumnColors: createEditAction(({ chart, columnRange }) => ({
    chart: resetColumnColors(chart, columnRange),
  })),
  setGuides: createEditAction(({ chart, count, selection }) => ({
    chart: {
      ...chart,
      guides: { enabled: !chart.guides.enabled, spacing: count, offset: selection.columnIndex },
    },
  })),
} satisfies Record<string, (context: EditContext) => void>;

type EditName = keyof typeof EDIT_ACTIONS;

export interface RandomEdit {
  name: EditName;
  options: EditOptions;
}

export const randomEditArbitrary: fc.Arbitrary<RandomEdit> = fc.record({
  name: fc.constantFrom(...(Object.keys(EDIT_ACTIONS) as EditName[])),
  options: optionsArbitrary,
});

function createEditContext(runtime: Runtime, options: EditOptions): EditContext {
  const chart = getOpenChart(runtime);
  const [rowSeed, rowCountSeed, columnSeed, columnCountSeed, paletteSeed] = options.indexSeeds;
  const columnIndex = columnSeed % chart.width;
  const selection = {
    rowIndex: rowSeed % chart.height,
    columnIndex,
    rowCount: 1 + (rowCountSeed % chart.height),
    columnCount: 1 + (columnCountSeed % (chart.width - columnIndex)),
  };
  return {
    ...options,
    runtime,
    chart,
    selection,
    range: getDefaultLineRange(chart, options.axis, selection),
    columnRange: getDefaultLineRange(chart, 'column', selection),
    paletteIndex: paletteSeed % chart.palette.length,
    nextPaletteIndex: (paletteSeed + 1) % chart.palette.length,
  };
}

/** Applies `edit` to the open chart. An edit that a size limit refuses changes nothing. */
export function applyRandomEdit(runtime: Runtime, edit: RandomEdit): void {
  const context = createEditContext(runtime, edit.options);
  runtime.editorStore.setState({
    toolMode: 'select',
    selection: context.selection,
    activePaletteIndex: context.paletteIndex,
  });
  try {
    EDIT_ACTIONS[edit.name](context);
  } catch (error) {
    if (!(error instanceof ChartSizeError || error instanceof PaletteSizeError)) throw error;
  }
}
