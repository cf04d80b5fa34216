import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme/layout';

import { ChartComparison } from './ChartComparison';
import { ChartFigure, type ChartFigureProps } from './ChartFigure';
import { RefusalBanner } from './RefusalBanner';
import type { Refusal } from './refusals';

interface ResultPreviewSheetProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  source: ChartFigureProps;
  result: ChartFigureProps;
  /** Replaces the preview and disables the confirm button. */
  refusal: Refusal | undefined;
  confirmLabel: string;
  onConfirm: () => void;
}

/** A sheet whose `children` are the options of an operation, shown with the chart that it would produce. */
export function ResultPreviewSheet({
  title,
  subtitle,
  source,
  result,
  refusal,
  confirmLabel,
  onConfirm,
  children,
}: ResultPreviewSheetProps): ReactElement {
  const isLandscape = useWindowLayout() === 'phoneLandscape';
  const canConfirm = result.chart !== undefined && !refusal;

  return (
    <Sheet
      title={title}
      subtitle={isLandscape ? undefined : subtitle}
      footer={<Button label={confirmLabel} disabled={!canConfirm} onPress={onConfirm} />}
      contentStyle={styles.columns}
    >
      <View style={styles.mainColumn}>
        {children}
        {refusal && <RefusalBanner {...refusal} />}
        {!refusal && !isLandscape && <ChartComparison source={source} result={result} />}
      </View>
      {!refusal && isLandscape && <ChartFigure {...result} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  mainColumn: { flex: 2, gap: SPACING.md },
});
