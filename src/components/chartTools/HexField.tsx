import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { useTheme } from '@/contexts/ThemeContext';
import { isIncompleteHexInput, parseHexInput } from '@/domain/colors/hexInput';
import type { ColorFormValues } from '@/hooks/useColorEditor';
import { RADIUS, SPACING } from '@/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/typography';

interface HexFieldProps {
  control: Control<ColorFormValues>;
  previousHex: string;
  hex: string;
  /** Called only with a valid hex. */
  onChange: (hex: string) => void;
}

/** The old and new colors side by side, and the input for the new one. */
export function HexField({ control, previousHex, hex, onChange }: HexFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState, formState } = useController({ control, name: 'hexText' });
  const isStillTyping = isIncompleteHexInput(field.value) && !fieldState.isTouched && !formState.isSubmitted;

  function handleChangeText(text: string): void {
    field.onChange(text);
    const typedHex = parseHexInput(text);
    if (typedHex !== null) onChange(typedHex);
  }

  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={t('chartTools.colors.comparison', { previousHex, hex })}
        style={[styles.comparison, { borderColor: colors.outline }]}
      >
        <View style={[styles.fill, { backgroundColor: previousHex }]} />
        <View style={[styles.fill, { backgroundColor: hex }]} />
      </View>
      <TextField
        label={t('chartTools.colors.hex')}
        labelPosition="inline"
        value={field.value}
        onChangeText={handleChangeText}
        onBlur={field.onBlur}
        error={fieldState.invalid && !isStillTyping ? t('chartTools.colors.hexError') : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  comparison: {
    width: 96,
    height: 48,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
});
