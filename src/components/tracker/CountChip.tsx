import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Swatch } from '@/components/ui/Swatch';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorRun } from '@/domain/tracking/colorRuns';
import { getChipSize } from '@/domain/tracking/countLayout';
import { formatRun, type RowCounts } from '@/hooks/tracker/useRowCounts';

interface CountChipProps {
  run: ColorRun;
  runColors: RowCounts['colors'];
  /** Includes the system font scale. */
  fontSize: number;
  isHighlighted: boolean;
  /** When undefined, touches pass through to the enclosing `TapArea`. */
  onPress: ((run: ColorRun) => void) | undefined;
}

export function CountChip({
  run,
  runColors,
  fontSize,
  isHighlighted,
  onPress,
}: CountChipProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = isHighlighted
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.surface };

  return (
    <Touchable
      role={onPress ? 'button' : 'listitem'}
      aria-label={formatRun(run, runColors)}
      aria-selected={isHighlighted}
      onPress={() => onPress?.(run)}
      style={[
        styles.chip,
        getChipSize(run, fontSize),
        { gap: 0.3 * fontSize, borderRadius: 0.54 * fontSize },
        colorStyle,
        !onPress && styles.inert,
      ]}
    >
      <Swatch
        hex={runColors[run.paletteIndex].hex}
        size={0.85 * fontSize}
        style={{ height: 1.25 * fontSize, borderRadius: 0.25 * fontSize }}
      />
      <AppText variant="count" allowFontScaling={false} style={{ fontSize, lineHeight: 1.35 * fontSize }}>
        {run.length}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  inert: { pointerEvents: 'none' },
});
