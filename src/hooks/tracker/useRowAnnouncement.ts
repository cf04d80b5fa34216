import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { formatRun, type RowCounts } from './useRowCounts';
import type { Tracker } from './useTracker';

/** Has the screen reader announce each new row with its counts. */
export function useRowAnnouncement(
  { position, notice }: Tracker,
  { runs, colors, pebbleRowKind }: RowCounts,
): void {
  const { t } = useTranslation();
  const { rowNumber, rowCount, repeatRange, repeatCount } = position;
  const startsNewRepeat = repeatCount > 0 && rowNumber === repeatRange?.firstNumber;

  const sentences = [
    startsNewRepeat && t('tracker.repeatCount.value', { count: repeatCount }),
    t('tracker.rowOf', { rowNumber, rowCount }),
    pebbleRowKind && t('tracker.pebbleRow', { kind: pebbleRowKind }),
    runs.map((run) => formatRun(run, colors)).join(', '),
  ];

  useAnnouncement(
    notice?.type === 'endOfChart' ? t('tracker.status.endOfChart') : sentences.filter(Boolean).join('. '),
  );
}
