import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomToolbar } from '@/components/editor/BottomToolbar';
import { CanvasArea } from '@/components/editor/CanvasArea';
import { EditorHeader } from '@/components/editor/EditorHeader';
import { EditorNotice } from '@/components/editor/EditorNotice';
import { EditorSkeleton } from '@/components/editor/EditorSkeleton';
import { SidePanel } from '@/components/editor/SidePanel';
import { ToolRail } from '@/components/editor/ToolRail';
import { ChartErrorScreen } from '@/components/ui/ChartErrorScreen';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/contexts/ThemeContext';
import { useChartDetails } from '@/hooks/useChartDetails';
import { useEditorSession } from '@/hooks/useEditorSession';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ScreenProps } from '@/types/navigation';

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const { chartId } = route.params;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const layout = useWindowLayout();
  const details = useChartDetails(chartId);
  const { status, reloadChart } = useEditorSession(chartId);

  if (!details || status === 'failed') return <ChartErrorScreen onRetry={reloadChart} />;
  if (status === 'loading') return <EditorSkeleton chartName={details.name} layout={layout} />;

  const isLocked = details.locked;
  const isPhone = layout === 'phone';

  // CanvasArea has the same position in the tree in every layout, so rotation keeps the zoom and scroll.
  return (
    <Screen>
      <EditorHeader details={details} layout={layout} />
      <EditorNotice isLocked={isLocked} />
      <View style={[styles.body, !isPhone && styles.wideBody, { borderColor: colors.border }]}>
        <CanvasArea isLocked={isLocked} safeAreaInset={isPhone ? 0 : insets.bottom} />
        {isPhone && <BottomToolbar isLocked={isLocked} />}
        {layout === 'phoneLandscape' && <ToolRail isLocked={isLocked} />}
        {layout === 'tablet' && <SidePanel chartId={chartId} isLocked={isLocked} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  wideBody: { flexDirection: 'row', borderTopWidth: 1 },
});
