import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTheme } from '@/contexts/ThemeContext';
import type { Chart } from '@/domain/chart/chart';
import { getReverseFace } from '@/domain/weaving/reverseFace';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/typography';

import { BandViewer, type BandFace } from './BandViewer';
import { FaceSelector, type FaceSelection } from './FaceSelector';

interface WovenViewProps {
  name: string;
  chart: Chart;
}

function getShownFaces(front: Chart, back: Chart | null, selection: FaceSelection): BandFace[] {
  const frontFace: BandFace = { side: 'front', chart: front };
  if (!back || selection === 'front') return [frontFace];
  const backFace: BandFace = { side: 'back', chart: back };
  return selection === 'back' ? [backFace] : [frontFace, backFace];
}

export function WovenView({ name, chart }: WovenViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasFooter = useWindowLayout() === 'phone';
  const { size, onLayout } = useLayoutSize();
  const [selection, setSelection] = useState<FaceSelection>('both');
  const back = useMemo(() => getReverseFace(chart), [chart]);

  const subtitle = t('woven.subtitle', { weaveType: t(`common.weaveTypes.${chart.weaveType}`) });
  const faceControl = back ? (
    <FaceSelector value={selection} onChange={setSelection} />
  ) : (
    <AppText
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={hasFooter ? styles.footerNote : styles.headerNote}
    >
      {t(chart.weaveType === 'supplementaryWeft' ? 'woven.plainBack' : 'woven.unpatternedBack')}
    </AppText>
  );

  return (
    <>
      <ScreenHeader title={name} subtitle={subtitle}>
        {!hasFooter && <View style={styles.headerControl}>{faceControl}</View>}
      </ScreenHeader>
      <View
        testID="woven-view"
        onLayout={onLayout}
        style={[styles.viewer, { backgroundColor: colors.surface }]}
      >
        {size.width > 0 && (
          <BandViewer
            faces={getShownFaces(chart, back, selection)}
            size={size}
            bottomInset={hasFooter ? 0 : insets.bottom}
          />
        )}
      </View>
      {hasFooter && <View style={[styles.footer, { marginBottom: insets.bottom }]}>{faceControl}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  headerControl: { width: 340, maxWidth: '55%' },
  headerNote: { textAlign: 'right' },
  viewer: { flex: 1, overflow: 'hidden' },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
  footerNote: { textAlign: 'center' },
});
