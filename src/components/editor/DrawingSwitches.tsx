import BrickWall from 'lucide-react-native/icons/brick-wall';
import CaretsToAxisDashedVertical from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Spool from 'lucide-react-native/icons/spool';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { updatePaintOptions } from '@/actions/editor/toolActions';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useChartOptionsUpdate } from '@/components/weaving/useChartOptionsUpdate';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ChartDetails } from '@/hooks/useChartDetails';
import { useSetting } from '@/hooks/useSetting';

export function DrawingSwitches({ details }: { details: ChartDetails }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { chart, isMirrorPaintEnabled, isColumnPaintEnabled } = useStore(runtime.editorStore);
  const [stylusOnlyPaint, setStylusOnlyPaint] = useSetting('stylusOnlyPaint');
  const updateChartOptions = useChartOptionsUpdate(details.id);

  return (
    <>
      {details.weaveType === 'inkle' && (
        <SwitchRow
          icon={Spool}
          label={t('editor.menu.columnPaint')}
          description={t('editor.menu.columnPaintDescription')}
          value={isColumnPaintEnabled}
          disabled={details.locked}
          onChange={(value) => updatePaintOptions(runtime, { isColumnPaintEnabled: value })}
        />
      )}
      {details.weaveType === 'doubleWeave' && (
        <SwitchRow
          icon={BrickWall}
          label={t('editor.menu.offsetRows')}
          description={t('editor.menu.offsetRowsDescription')}
          value={chart?.hasOffsetRows ?? false}
          onChange={(hasOffsetRows) => updateChartOptions({ hasOffsetRows })}
        />
      )}
      <SwitchRow
        icon={CaretsToAxisDashedVertical}
        label={t('editor.menu.mirrorPaint')}
        description={t('editor.menu.mirrorPaintDescription')}
        value={isMirrorPaintEnabled}
        disabled={details.locked}
        onChange={(value) => updatePaintOptions(runtime, { isMirrorPaintEnabled: value })}
      />
      <SwitchRow
        icon={PenTool}
        label={t('editor.menu.stylusOnly')}
        description={t('editor.menu.stylusOnlyDescription')}
        value={stylusOnlyPaint}
        onChange={setStylusOnlyPaint}
      />
    </>
  );
}
