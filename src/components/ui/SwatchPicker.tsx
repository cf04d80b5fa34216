import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { PaletteColor } from '@/domain/chart/chart';
import { getColorName } from '@/domain/chart/colorName';
import { RADIUS } from '@/theme/layout';

import { Swatch } from './Swatch';
import { Touchable } from './Touchable';

interface SwatchPickerProps {
  /** The accessibility label of the group. */
  label: string;
  palette: readonly PaletteColor[];
  selectedIndex: number | null;
  onSelect: (paletteIndex: number) => void;
  excludedIndex?: number;
  /** Keeps one line, for use in a horizontal scroll view. */
  isSingleLine?: boolean;
  disabled?: boolean;
  /** Shown after the last swatch, such as an add button. */
  trailing?: ReactNode;
}

export function SwatchPicker({
  label,
  palette,
  selectedIndex,
  onSelect,
  excludedIndex,
  isSingleLine = false,
  disabled,
  trailing,
}: SwatchPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isSingleLine && styles.wrapped]}>
      {palette.map(
        (color, paletteIndex) =>
          paletteIndex !== excludedIndex && (
            <Touchable
              key={paletteIndex}
              role="radio"
              aria-label={t('common.colorLabel', { number: paletteIndex + 1, name: getColorName(color) })}
              aria-checked={paletteIndex === selectedIndex}
              disabled={disabled}
              onPress={() => onSelect(paletteIndex)}
              style={[styles.item, paletteIndex === selectedIndex && { borderColor: colors.accent }]}
            >
              <Swatch hex={color.hex} size={38} />
            </Touchable>
          ),
      )}
      {trailing ? <View style={styles.item}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 2 },
  wrapped: { flexWrap: 'wrap' },
  item: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.full,
  },
});
