import { i18n } from '@/i18n';

import { formatSelectionLabel } from './formatSelectionLabel';

const firstCell = { rowIndex: 0, columnIndex: 0, rowCount: 1, columnCount: 1 };

test('a single block is labeled in the singular', () => {
  expect(formatSelectionLabel(i18n.t, { height: 30, rowDirection: 'topDown' }, firstCell)).toBe(
    'Row 1 · Column\u00a01',
  );
});

test('row numbers follow the reading direction', () => {
  const selection = { ...firstCell, rowCount: 3, columnCount: 20 };

  expect(formatSelectionLabel(i18n.t, { height: 30, rowDirection: 'bottomUp' }, selection)).toBe(
    'Rows 28–30 · Columns\u00a01–20',
  );
});
