import Info from 'lucide-react-native/icons/info';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet } from '@/contexts/SheetContext';
import { getEffectiveWeaveType, getWeaveStructure } from '@/domain/weaving/weaveStructure';
import { checkWeaving, getFloatLimit } from '@/domain/weaving/weavingCheck';
import { useCanvasOverlay } from '@/hooks/useCanvasOverlay';

import { describeFinding } from './describeFinding';
import { FindingIcon } from './FindingIcon';
import { FindingList } from './FindingList';
import { FindingPager } from './FindingPager';
import { FloatLimitField } from './FloatLimitField';

/** Lists the findings. Selecting one shrinks the sheet to that finding, which uncovers it on the chart. */
export function WeavingCheckSheet(): ReactElement | null {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { chartId, chart } = useStore(useRuntime().editorStore);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const findings = useMemo(() => (chart ? checkWeaving(chart) : []), [chart]);
  const selectedFinding = selectedIndex === null ? undefined : findings.at(selectedIndex);
  useCanvasOverlay('highlightedRegion', selectedFinding?.region ?? null);
  if (chartId === null || chart === null) return null;

  const doneButton = <Button label={t('common.done')} size="small" onPress={closeSheet} />;

  if (selectedIndex !== null && selectedFinding) {
    const { title, detail } = describeFinding(t, chart, selectedFinding);
    return (
      <Sheet
        title={title}
        subtitle={detail}
        headerLeading={<FindingIcon chart={chart} finding={selectedFinding} />}
        headerTrailing={doneButton}
        footer={
          <FindingPager
            findingIndex={selectedIndex}
            findingCount={findings.length}
            onSelect={setSelectedIndex}
          />
        }
        isBackdropTransparent
      />
    );
  }

  const floatLimit = getFloatLimit(chart);
  const weaveType = getEffectiveWeaveType(chart);
  const subtitle =
    findings.length > 0
      ? t('weaving.check.findingCount', { count: findings.length })
      : t(`common.weaveTypes.${weaveType}`);

  return (
    <Sheet title={t('weaving.check.title')} subtitle={subtitle} headerTrailing={doneButton}>
      {weaveType !== chart.weaveType && <Banner icon={Info} message={t('weaving.check.inklePickUp')} />}
      {floatLimit !== null && (
        <FloatLimitField chartId={chartId} structure={getWeaveStructure(chart)} initialLimit={floatLimit} />
      )}
      <FindingList chart={chart} findings={findings} onSelect={setSelectedIndex} />
    </Sheet>
  );
}
