import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { commitEdit } from '@/actions/editor/commitEdit';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showToast } from '@/components/ui/showToast';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRuntime } from '@/contexts/RuntimeContext';
import { mirrorAndExtend, type MirrorOptions } from '@/domain/lines/mirrorExtend';
import { useChartSnapshot } from '@/hooks/useChartSnapshot';

import { catchRefusal } from './refusals';
import { ResultPreviewSheet } from './ResultPreviewSheet';
import { useSubmitOperation } from './useSubmitOperation';

export function MirrorExtendSheet(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const submitOperation = useSubmitOperation();
  const { chart } = useChartSnapshot();
  const [side, setSide] = useState<MirrorOptions['side']>('right');
  const [hasSharedCenter, setHasSharedCenter] = useState(false);

  const { value: edit, refusal } = useMemo(
    () => catchRefusal(t, () => mirrorAndExtend(chart, { side, hasSharedCenter })),
    [t, chart, side, hasSharedCenter],
  );
  const isUnchanged = edit?.chart.cells.length === chart.cells.length;

  function extendChart(): void {
    if (!edit || !commitEdit(runtime, edit)) return;
    const { width, height } = edit.chart;
    showToast({ title: t('chartTools.mirror.done', { width, height }) });
  }

  return (
    <ResultPreviewSheet
      title={t('chartTools.mirror.title')}
      subtitle={t('chartTools.mirror.subtitle')}
      source={{ label: t('chartTools.mirror.current'), chart }}
      result={{ label: t('chartTools.mirror.result'), chart: edit?.chart }}
      refusal={isUnchanged ? t('chartTools.mirror.nothingToAdd', { returnObjects: true }) : refusal}
      confirmLabel={t('chartTools.mirror.confirm')}
      onConfirm={() => submitOperation(extendChart)}
    >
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
    </ResultPreviewSheet>
  );
}
