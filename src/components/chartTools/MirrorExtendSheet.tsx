import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { commitEdit } from '@/actions/editor/commitEdit';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet } from '@/contexts/SheetContext';
import { mirrorAndExtend, type MirrorOptions } from '@/domain/lines/mirrorExtend';
import { useChartSnapshot } from '@/hooks/useChartSnapshot';

import { ChartComparison } from './ChartComparison';
import { RefusalBanner } from './RefusalBanner';
import { catchRefusal } from './refusals';

export function MirrorExtendSheet(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const { chart } = useChartSnapshot();
  const [side, setSide] = useState<MirrorOptions['side']>('right');
  const [hasSharedCenter, setHasSharedCenter] = useState(false);

  const { value: edit, refusal } = useMemo(
    () => catchRefusal(t, () => mirrorAndExtend(chart, { side, hasSharedCenter })),
    [t, chart, side, hasSharedCenter],
  );
  const isUnchanged = edit?.chart.cells.length === chart.cells.length;

  function extendChart(): void {
    if (edit) commitEdit(runtime, edit);
    closeSheet();
  }

  const footer = (
    <>
      {refusal && <RefusalBanner {...refusal} />}
      {isUnchanged && <RefusalBanner {...t('chartTools.mirror.nothingToAdd', { returnObjects: true })} />}
      <Button label={t('chartTools.mirror.confirm')} disabled={!edit || isUnchanged} onPress={extendChart} />
    </>
  );

  return (
    <Sheet title={t('chartTools.mirror.title')} subtitle={t('chartTools.mirror.subtitle')} footer={footer}>
      <SegmentedControl
        label={t('chartTools.mirror.side')}
        options={[
          { value: 'right', label: t('chartTools.lines.right') },
          { value: 'below', label: t('chartTools.lines.below') },
        ]}
        value={side}
        onChange={setSide}
      />
      <SwitchRow
        label={t(`chartTools.mirror.sharedCenter.${side}`)}
        description={t(`chartTools.mirror.${hasSharedCenter ? 'sharedExample' : 'repeatedExample'}`)}
        value={hasSharedCenter}
        onChange={setHasSharedCenter}
      />
      <ChartComparison
        source={{ label: t('chartTools.mirror.current'), chart }}
        result={{ label: t('chartTools.mirror.result'), chart: edit?.chart }}
      />
    </Sheet>
  );
}
