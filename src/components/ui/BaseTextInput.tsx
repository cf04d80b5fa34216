import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { SheetIdContext } from '@/contexts/SheetContext';
import { useTheme } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/theme/typography';

/** An unframed, themed text input. */
export function BaseTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  // A sheet moves above the keyboard only for a BottomSheetTextInput, which throws outside a sheet.
  const Input = useContext(SheetIdContext) === null ? TextInput : BottomSheetTextInput;

  return (
    <Input
      cursorColor={colors.accent}
      disableFullscreenUI
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 16,
    letterSpacing: -0.3,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
