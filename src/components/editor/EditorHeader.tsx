import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useStartWeaving } from '@/components/project/useStartWeaving';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { ChartDetails } from '@/hooks/useChartDetails';
import type { WindowLayout } from '@/hooks/useWindowLayout';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { ChartActions } from './ChartActions';
import { EditorMenuSheet } from './EditorMenuSheet';

interface EditorHeaderProps {
  details: ChartDetails;
  layout: WindowLayout;
}

export function EditorHeader({ details, layout }: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const startWeaving = useStartWeaving();
  const { id: chartId, name, width, height, weaveType, locked } = details;
  const isPhone = layout === 'phone';
  const isTablet = layout === 'tablet';
  const iconVariant = isTablet ? 'surface' : 'plain';
  const chartActions = <ChartActions chartId={chartId} isLocked={locked} layout={layout} />;

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={t('editor.subtitle', { width, height, weaveType: t(`common.weaveTypes.${weaveType}`) })}
      >
        {!isPhone && chartActions}
        <View style={isTablet ? styles.surfaceIcons : styles.plainIcons}>
          <IconButton
            icon={Share}
            label={t('editor.share')}
            variant={iconVariant}
            onPress={() => openSheet(<ShareSheet chartId={chartId} />)}
          />
          <IconButton
            icon={Ellipsis}
            label={t('common.actionsFor', { name })}
            variant={iconVariant}
            onPress={() => openSheet(<EditorMenuSheet details={details} />)}
          />
        </View>
        <Button
          label={t('editor.weave')}
          size="small"
          icon={isTablet ? Play : undefined}
          style={isTablet ? styles.wideWeaveButton : styles.weaveButton}
          onPress={() => startWeaving(chartId)}
        />
      </ScreenHeader>
      {isPhone && (
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          style={styles.actionScroller}
          contentContainerStyle={styles.actionRow}
        >
          {chartActions}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surfaceIcons: { flexDirection: 'row', gap: SPACING.sm },
  // The margin cancels the header's gaps, which buttons without a background do not need.
  plainIcons: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  weaveButton: { paddingHorizontal: SPACING.md },
  wideWeaveButton: { paddingHorizontal: SPACING.xl, borderRadius: RADIUS.card },
  actionScroller: { flexGrow: 0, flexShrink: 0 },
  actionRow: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
