import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Swatch } from '@/components/ui/Swatch';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { getChipSize } from '@/domain/tracking/countLayout';

interface CountChipProps {
  runIndex: number;
  runLength: number;
  hex: string;
  label: string;
  /** Includes the system font scale. */
  fontSize: number;
  isHighlighted: boolean;
  /** When undefined, touches pass through to the enclosing `TapArea`. */
  onPress: ((runIndex: number) => void) | undefined;
}

export const CountChip = memo(function CountChip({
  runIndex,
  runLength,
  hex,
  label,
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
      aria-label={label}
      aria-selected={isHighlighted}
      onPress={() => onPress?.(runIndex)}
      style={[
        styles.chip,
        getChipSize(runLength, fontSize),
        { gap: 0.3 * fontSize, borderRadius: 0.54 * fontSize },
        colorStyle,
        !onPress && styles.inert,
      ]}
    >
      <Swatch
        hex={hex}
        size={0.85 * fontSize}
        style={{ height: 1.25 * fontSize, borderRadius: 0.25 * fontSize }}
      />
      <AppText variant="count" allowFontScaling={false} style={{ fontSize, lineHeight: 1.35 * fontSize }}>
        {runLength}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  inert: { pointerEvents: 'none' },
});
