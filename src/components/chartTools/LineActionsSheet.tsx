import type { TFunction } from 'i18next';
import CaretsToAxisDashedHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-horizontal';
import CaretsToAxisDashedVertical from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { applyLineOperation, type LineOperation } from '@/actions/chartTools/lineOperations';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Axis, Chart, IndexRange } from '@/domain/chart/chart';
import { getRowNumberRange } from '@/domain/chart/rowNumbers';
import { createLineSelection } from '@/domain/chart/selection';
import {
  findExcludedRowRange,
  getDefaultLineRange,
  getLineCount,
  getLineNumberRange,
  parseLineRange,
} from '@/domain/lines/lineRange';
import { useCanvasOverlay } from '@/hooks/useCanvasOverlay';
import { useChartSnapshot } from '@/hooks/useChartSnapshot';

import { InsertLinesForm } from './InsertLinesForm';
import { LineRangeFields } from './LineRangeFields';
import { useSubmitOperation } from './useSubmitOperation';

interface LineActionsSheetProps {
  axis: Axis;
  /** The initial target. Defaults to the selected lines, or line number 1. */
  range?: IndexRange;
}

function describeExcludedRows(t: TFunction, chart: Chart, rowRange: IndexRange): string {
  const count = rowRange.endIndex - rowRange.startIndex;
  return t('chartTools.row.excluded', { ...getRowNumberRange(chart, rowRange), count });
}

export function LineActionsSheet({ axis, range }: LineActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const submitOperation = useSubmitOperation();
  const { chart } = useChartSnapshot();
  const [{ selection }] = useState(runtime.editorStore.getState);
  const [numberRange, setNumberRange] = useState(() =>
    getLineNumberRange(chart, axis, range ?? getDefaultLineRange(chart, axis, selection)),
  );

  const targetRange = useMemo(() => parseLineRange(chart, axis, numberRange), [chart, axis, numberRange]);
  const targetRegion = useMemo(
    () => targetRange && createLineSelection(chart, axis, targetRange),
    [chart, axis, targetRange],
  );
  const targetCount = numberRange.lastNumber - numberRange.firstNumber + 1;
  const excludedRows =
    axis === 'row' && selection && targetRange ? findExcludedRowRange(chart, selection, targetRange) : null;
  useCanvasOverlay('highlightedRegion', targetRegion);

  function runOperation(operation: LineOperation): void {
    if (!targetRange) return;
    const count = operation.type === 'insert' ? operation.count : targetCount;
    submitOperation(() => {
      const hasChanged = applyLineOperation(runtime, axis, targetRange, operation);
      if (hasChanged) {
        showToast({ title: t(`chartTools.${axis}.${operation.type}Done`, { count }) });
      } else if (operation.type === 'flip') {
        showToast({ title: t(`chartTools.${axis}.symmetric`, { count }), tone: 'accent' });
      }
    });
  }

  return (
    <Sheet
      layout="menu"
      title={
        targetRange
          ? t(`chartTools.${axis}.target`, { ...numberRange, count: targetCount })
          : t(`chartTools.${axis}.noTarget`)
      }
      subtitle={excludedRows ? describeExcludedRows(t, chart, excludedRows) : undefined}
      isBackdropTransparent
    >
      <LineRangeFields
        axis={axis}
        lineCount={getLineCount(chart, axis)}
        value={numberRange}
        onChange={setNumberRange}
      />
      <InsertLinesForm
        axis={axis}
        rowDirection={chart.rowDirection}
        disabled={!targetRange}
        onInsert={(side, count) => runOperation({ type: 'insert', side, count })}
      />
      <ListRow
        icon={Copy}
        label={t('chartTools.lines.duplicate')}
        disabled={!targetRange}
        onPress={() => runOperation({ type: 'duplicate' })}
      />
      <ListRow
        icon={axis === 'row' ? CaretsToAxisDashedVertical : CaretsToAxisDashedHorizontal}
        label={t('chartTools.lines.flip')}
        description={t(`chartTools.${axis}.flipDescription`)}
        disabled={!targetRange}
        onPress={() => runOperation({ type: 'flip' })}
      />
      <ListRow
        icon={Trash}
        label={t('common.delete')}
        isDestructive
        disabled={!targetRange}
        onPress={() => runOperation({ type: 'delete' })}
      />
    </Sheet>
  );
}
