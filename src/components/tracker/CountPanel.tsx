import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorRun } from '@/domain/tracking/colorRuns';
import { COUNT_CHIP_GAP, layOutCounts, type FontSizeRange } from '@/domain/tracking/countLayout';
import { formatRun, type RowCounts } from '@/hooks/tracker/useRowCounts';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useWindowLayout, type WindowLayout } from '@/hooks/useWindowLayout';
import { SCREEN_MARGIN } from '@/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/typography';

import { CountCaption } from './CountCaption';
import { CountChip } from './CountChip';
import { TapArea } from './TapArea';

const FONT_SIZE_RANGES: Record<WindowLayout, FontSizeRange> = {
  phone: { minFontSize: 19, maxFontSize: 26 },
  phoneLandscape: { minFontSize: 19, maxFontSize: 32 },
  tablet: { minFontSize: 24, maxFontSize: 42 },
};

interface CountPanelProps {
  counts: RowCounts;
  highlightedRun: ColorRun | null;
  onRunPress: (runIndex: number) => void;
  /** Undefined while tap-anywhere is off. Otherwise it also replaces `onRunPress`. */
  onTap: (() => void) | undefined;
}

/** Fills the space that it is given, so the number of counts never changes the screen's layout. */
export function CountPanel({ counts, highlightedRun, onRunPress, onTap }: CountPanelProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<readonly ColorRun[]>>(null);
  const windowSize = useWindowDimensions();
  const { size, onLayout } = useLayoutSize();
  const { width, height } = size.width > 0 ? size : windowSize;
  const fontScale = Math.min(windowSize.fontScale, MAX_CONTROL_FONT_SCALE);
  const { minFontSize, maxFontSize } = FONT_SIZE_RANGES[useWindowLayout()];
  const { fontSize, lines, lineHeight, hasOverflow } = layOutCounts(
    counts.runs,
    { width: width - 2 * SCREEN_MARGIN, height },
    { minFontSize: minFontSize * fontScale, maxFontSize: maxFontSize * fontScale },
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [counts]);

  return (
    <View style={styles.fill}>
      <TapArea onTap={onTap}>
        <CountCaption counts={counts} hasOverflow={hasOverflow} />
      </TapArea>
      <View onLayout={onLayout} style={styles.fill}>
        <FlatList
          ref={listRef}
          aria-label={t('tracker.counts.label')}
          data={lines}
          renderItem={({ item: line }) => (
            <TapArea onTap={onTap} style={[styles.line, { height: lineHeight }]}>
              {line.map((run, index) => (
                <CountChip
                  key={index}
                  runIndex={counts.runs.indexOf(run)}
                  runLength={run.length}
                  hex={counts.colors[run.paletteIndex].hex}
                  label={formatRun(run, counts.colors)}
                  fontSize={fontSize}
                  isHighlighted={run === highlightedRun}
                  onPress={onTap ? undefined : onRunPress}
                />
              ))}
            </TapArea>
          )}
          getItemLayout={(_, index) => ({ index, length: lineHeight, offset: index * lineHeight })}
          initialNumToRender={Math.ceil(height / lineHeight)}
          windowSize={3}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          persistentScrollbar
          showsVerticalScrollIndicator={hasOverflow}
          // The areas are inside the list because iOS does not scroll a list whose ancestor is the responder.
          ListFooterComponent={<TapArea onTap={onTap} style={styles.fill} />}
          ListFooterComponentStyle={styles.grow}
          contentContainerStyle={styles.grow}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  line: { flexDirection: 'row', gap: COUNT_CHIP_GAP, paddingHorizontal: SCREEN_MARGIN },
});
