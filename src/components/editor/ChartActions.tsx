import { useNavigation } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Combine from 'lucide-react-native/icons/combine';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ScaledSize } from 'react-native';
import { useStore } from 'zustand';

import { setOpenChartLocked } from '@/actions/editor/editorSession';
import { CombineSheet } from '@/components/chartTools/CombineSheet';
import { GuidelinesSheet } from '@/components/chartTools/GuidelinesSheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { WindowLayout } from '@/hooks/useWindowLayout';
import { WIDE_LAYOUT_MIN_WIDTH } from '@/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/typography';

import { ChartActionButton, type ChartActionVariant } from './ChartActionButton';

interface ChartActionsProps {
  chartId: string;
  isLocked: boolean;
  layout: WindowLayout;
}

const PILL_ROW_MIN_WIDTH = 390;
const NARROW_PILL_ROW_MIN_WIDTH = 300;

function getVariant(layout: WindowLayout, { width, fontScale }: ScaledSize): ChartActionVariant {
  const scaledWidth = width / Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  const labelMinWidth = layout === 'phone' ? NARROW_PILL_ROW_MIN_WIDTH : WIDE_LAYOUT_MIN_WIDTH;
  if (scaledWidth < labelMinWidth) return 'icon';
  return layout === 'phoneLandscape' || scaledWidth < PILL_ROW_MIN_WIDTH ? 'narrowPill' : 'pill';
}

/** Woven, Guidelines, Combine and Lock: a row of their own on a phone, else part of the header. */
export function ChartActions({ chartId, isLocked, layout }: ChartActionsProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const windowSize = useWindowDimensions();
  const hasGuides = useStore(runtime.editorStore, (state) => state.chart?.guides.enabled);
  const variant = getVariant(layout, windowSize);

  return (
    <>
      {layout !== 'tablet' && (
        <ChartActionButton
          icon={Eye}
          label={t('editor.woven')}
          variant={variant}
          onPress={() => navigation.navigate('WovenView', { chartId })}
        />
      )}
      <ChartActionButton
        icon={Columns3}
        label={t('editor.guidelines')}
        variant={variant}
        isActive={hasGuides}
        disabled={isLocked}
        onPress={() => openSheet(<GuidelinesSheet />)}
      />
      <ChartActionButton
        icon={Combine}
        label={t('editor.combine')}
        variant={variant}
        onPress={() => openSheet(<CombineSheet />)}
      />
      <ChartActionButton
        role="switch"
        aria-checked={isLocked}
        icon={isLocked ? Lock : LockOpen}
        label={t('editor.lock')}
        variant={layout === 'tablet' ? variant : 'icon'}
        isActive={isLocked}
        onPress={() => setOpenChartLocked(runtime, !isLocked)}
      />
    </>
  );
}
