import type { TFunction } from 'i18next';

import { getRowNumberRange, type NumberRange, type RowNumbering } from '@/domain/chart/rowNumbers';
import { getSelectionRowRanges, type Selection } from '@/domain/chart/selection';

function formatNumberRange({ firstNumber, lastNumber }: NumberRange): string {
  return firstNumber === lastNumber ? `${firstNumber}` : `${firstNumber}–${lastNumber}`;
}

/** Returns a label such as "Rows 3–5 · Columns 1–20". A wrapped selection lists both row ranges. */
export function formatSelectionLabel(t: TFunction, numbering: RowNumbering, selection: Selection): string {
  const { rowCount, columnIndex, columnCount } = selection;
  const rowNumbers = getSelectionRowRanges(selection, numbering.height)
    .map((rowRange) => formatNumberRange(getRowNumberRange(numbering, rowRange)))
    .join(', ');
  const columnNumbers = formatNumberRange({
    firstNumber: columnIndex + 1,
    lastNumber: columnIndex + columnCount,
  });

  return t('editor.selection.label', {
    rows: t('editor.selection.rows', { count: rowCount, numbers: rowNumbers }),
    columns: t('editor.selection.columns', { count: columnCount, numbers: columnNumbers }),
  });
}
